import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { isValid } from "date-fns/isValid";
import { useEffect, useEffectEvent, useRef } from "react";
import { View, type TextInput } from "react-native";
import ActionButton from "@/components/ActionButton";
import DateTimeField from "@/components/DateTimeField";
import Field from "@/components/Field";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import SegmentedControl from "@/components/SegmentedControl";
import TextField from "@/components/TextField";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import { parseDuration } from "@/journal/duration";
import { countCharacters, ENTRY_TYPES, LIMITS } from "@/journal/entry";
import { FORM_FIELDS, withType, type FormField } from "@/journal/form";
import { formatCount } from "@/journal/formatCount";
import { explainSaveFailure } from "@/services/storage/errors";
import type { StackParams } from "@/types/navigation";
import { capitalized, playTime } from "@/utils/text";
import DurationInputs from "./DurationInputs";
import GameSuggestions from "./GameSuggestions";
import RestoredNotice from "./RestoredNotice";
import StartedYesterday from "./StartedYesterday";
import StatusPicker from "./StatusPicker";
import TagsInput from "./TagsInput";
import { useEditor } from "./useEditor";
import { useFieldScroll } from "./useFieldScroll";

export default function EditorScreen({ route, navigation }: NativeStackScreenProps<StackParams, "Editor">) {
  const { id } = route.params;
  const { form, errors, refusals, restored, writeFailure, change, startFresh, save } = useEditor(id);

  const gameInput = useRef<TextInput>(null);
  const hoursInput = useRef<TextInput>(null);
  const { scrollRef, fieldRef, scrollToField, scrollToError } = useFieldScroll();
  const showFirstError = useEffectEvent(() => {
    const first = FORM_FIELDS.find((name) => errors[name]);
    if (first) scrollToError(first);
  });
  useEffect(() => {
    if (refusals > 0) showFirstError();
  }, [refusals]);
  const checked = (name: FormField) => ({ error: errors[name], refusals, ref: fieldRef(name) });

  // Save sits in the header, where no keyboard reaches.
  return (
    <Page
      modal
      title={id === null ? "New entry" : "Edit entry"}
      left={
        <Touchable testID="cancel-entry" onPress={() => navigation.goBack()} className="justify-center px-2">
          <Typography maxFontSizeMultiplier={1.2}>Cancel</Typography>
        </Touchable>
      }
      right={<ActionButton testID="save-entry" label="Save" className="mr-2" onPress={save} />}
    >
      {writeFailure !== null && (
        <View className="px-4 pt-2">
          <Notice tone="problem" {...explainSaveFailure(writeFailure, "What you typed is still here.")} />
        </View>
      )}
      <PageScroll ref={scrollRef}>
        {restored && <RestoredNotice occurredAt={form.occurredAt} onStartFresh={startFresh} />}
        <SegmentedControl
          label="Type"
          options={ENTRY_TYPES}
          value={form.type}
          nameOf={capitalized}
          onChange={(type) => change((before) => withType(before, type))}
        />
        <Field label="Title" {...checked("title")}>
          <TextField
            testID="field-title"
            label="Title"
            placeholder="What happened?"
            autoFocus={id === null && !restored}
            next={gameInput}
            invalid={!!errors.title}
            value={form.title}
            onChangeText={(title) => change({ title })}
          />
        </Field>
        <Field label="Game" {...checked("game")}>
          <TextField
            ref={gameInput}
            testID="field-game"
            label="Game"
            placeholder="Game or campaign"
            autoCapitalize="words"
            autoCorrect={false}
            next={hoursInput}
            invalid={!!errors.game}
            value={form.game}
            onChangeText={(game) => change({ game })}
          />
          <GameSuggestions typed={form.game} onPick={(game) => change({ game })} />
        </Field>
        <Field
          label="Duration"
          hint={errors.durationMin ? undefined : `Total ${playTime(parseDuration(form))}`}
          {...checked("durationMin")}
        >
          <DurationInputs form={form} invalid={!!errors.durationMin} onChange={change} hoursRef={hoursInput} />
          <StartedYesterday form={form} onPick={(occurredAt) => change({ occurredAt, timeChosen: true })} />
        </Field>
        <Field label="Status">
          <StatusPicker value={form.status} onChange={(status) => change({ status, statusChosen: true })} />
        </Field>
        <Field label="Date and time" {...checked("occurredAt")}>
          <DateTimeField
            testID="field-when"
            label="Date and time"
            mode="datetime"
            value={new Date(form.occurredAt)}
            onChange={(moment) => change({ occurredAt: isValid(moment) ? moment.toISOString() : "", timeChosen: true })}
          />
        </Field>
        <Field label="Tags" hint={`${form.tags.length} of ${LIMITS.tags}`} {...checked("tags")}>
          <TagsInput
            form={form}
            invalid={!!errors.tags}
            onChange={change}
            onStartTyping={() => scrollToField("tags")}
          />
        </Field>
        <Field
          label="Notes"
          hint={`${formatCount(countCharacters(form.notes))} of ${formatCount(LIMITS.notes)}`}
          {...checked("notes")}
        >
          <TextField
            testID="field-notes"
            label="Notes"
            placeholder="Anything that you'll want to find again"
            multiline
            textAlignVertical="top"
            scrollEnabled={false}
            className="min-h-32 web:[field-sizing:content]"
            invalid={!!errors.notes}
            value={form.notes}
            onChangeText={(notes) => change({ notes })}
          />
        </Field>
      </PageScroll>
    </Page>
  );
}
