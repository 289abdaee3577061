import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { isValid } from "date-fns/isValid";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Text, View, type ScrollView } from "react-native";
import ActionButton from "@/components/ActionButton";
import Chip from "@/components/Chip";
import MomentPicker from "@/components/MomentPicker";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import Segments from "@/components/Segments";
import TextBox from "@/components/TextBox";
import Touch from "@/components/Touch";
import { countCharacters, ENTRY_TYPES, LIMITS } from "@/journal/entry";
import { typedDuration, withTagEntered, withType, type FormField } from "@/journal/form";
import type { StackParams } from "@/types/navigation";
import { capitalized, playTime, SAVE_FAILED } from "@/utils/text";
import Field from "./Field";
import GameSuggestions from "./GameSuggestions";
import StatusPicker from "./StatusPicker";
import { useEditor } from "./useEditor";

const TOP_TO_BOTTOM: FormField[] = ["title", "game", "durationMin", "occurredAt", "tags", "notes"];
const DURATION_BOXES = [
  { box: "hours", label: "Hours", unit: "h" },
  { box: "minutes", label: "Minutes", unit: "min" },
] as const;

export default function EditorScreen({ route, navigation }: NativeStackScreenProps<StackParams, "Editor">) {
  const { id } = route.params;
  const { form, errors, refusals, restored, writeFailed, change, save } = useEditor(id);

  const scroll = useRef<ScrollView>(null);
  const [places] = useState(() => new Map<FormField, number>());
  const showFirstError = useEffectEvent(() => {
    const first = TOP_TO_BOTTOM.find((name) => errors[name]);
    if (first) scroll.current?.scrollTo({ y: Math.max(0, (places.get(first) ?? 0) - 16) });
  });
  useEffect(() => {
    if (refusals > 0) showFirstError();
  }, [refusals]);
  const checked = (name: FormField) => ({
    error: errors[name],
    refusals,
    onPlaced: (y: number) => void places.set(name, y),
  });

  // Save sits in the header, where no keyboard reaches.
  return (
    <Page
      modal
      title={id === null ? "New entry" : "Edit entry"}
      left={
        <Touch testID="cancel-entry" onPress={() => navigation.goBack()} className="justify-center px-2">
          <Text maxFontSizeMultiplier={1.2} className="text-base font-bold text-white">
            Cancel
          </Text>
        </Touch>
      }
      right={<ActionButton testID="save-entry" label="Save" className="mr-2" onPress={save} />}
    >
      {writeFailed && (
        <View className="px-4 pt-2">
          <Notice
            tone="problem"
            title={SAVE_FAILED}
            detail="What you typed is still here. Free some space and try again."
          />
        </View>
      )}
      <PageScroll ref={scroll}>
        {restored && <Notice tone="info" title="Draft restored" />}
        <Segments
          label="Type"
          options={ENTRY_TYPES}
          value={form.type}
          nameOf={capitalized}
          onChange={(type) => change((before) => withType(before, type))}
        />
        <Field label="Title" {...checked("title")}>
          <TextBox
            testID="field-title"
            label="Title"
            placeholder="What happened?"
            autoFocus={id === null && !restored}
            invalid={!!errors.title}
            value={form.title}
            onChangeText={(title) => change({ title })}
          />
        </Field>
        <Field label="Game" {...checked("game")}>
          <TextBox
            testID="field-game"
            label="Game"
            placeholder="Game or campaign"
            autoCapitalize="words"
            autoCorrect={false}
            invalid={!!errors.game}
            value={form.game}
            onChangeText={(game) => change({ game })}
          />
          <GameSuggestions typed={form.game} onPick={(game) => change({ game })} />
        </Field>
        <Field
          label="Duration"
          hint={errors.durationMin ? undefined : `Total ${playTime(typedDuration(form))}`}
          {...checked("durationMin")}
        >
          <View className="flex-row gap-4">
            {DURATION_BOXES.map(({ box, label, unit }) => (
              <View key={box} className="flex-1 flex-row items-center gap-2">
                <TextBox
                  testID={`field-${box}`}
                  label={label}
                  placeholder="0"
                  inputMode="numeric"
                  selectTextOnFocus
                  className="flex-1"
                  invalid={!!errors.durationMin}
                  value={form[box]}
                  onChangeText={(typed) => change({ [box]: typed })}
                />
                <Text className="text-base font-bold text-dim">{unit}</Text>
              </View>
            ))}
          </View>
        </Field>
        <Field label="Status">
          <StatusPicker value={form.status} onChange={(status) => change({ status, statusChosen: true })} />
        </Field>
        <Field label="Date and time" {...checked("occurredAt")}>
          <MomentPicker
            testID="field-when"
            label="Date and time"
            mode="datetime"
            value={new Date(form.occurredAt)}
            onChange={(moment) => change({ occurredAt: isValid(moment) ? moment.toISOString() : "" })}
          />
        </Field>
        <Field label="Tags" hint={`${form.tags.length} of ${LIMITS.tags}`} {...checked("tags")}>
          <TextBox
            testID="field-tags"
            label="Tags"
            placeholder="Type a tag, then Enter"
            autoCapitalize="none"
            autoCorrect={false}
            submitBehavior="submit"
            blurOnSubmit={false}
            invalid={!!errors.tags}
            value={form.tagText}
            onChangeText={(tagText) => change({ tagText })}
            onSubmitEditing={() => change(withTagEntered)}
          />
          {form.tags.length > 0 && (
            <View className="flex-row flex-wrap gap-1.5">
              {form.tags.map((tag) => (
                <Chip
                  key={tag}
                  text={tag}
                  remove={{
                    label: `Remove tag ${tag}`,
                    onPress: () => change({ tags: form.tags.filter((other) => other !== tag) }),
                  }}
                />
              ))}
            </View>
          )}
        </Field>
        <Field label="Notes" hint={`${countCharacters(form.notes)} of ${LIMITS.notes}`} {...checked("notes")}>
          <TextBox
            testID="field-notes"
            label="Notes"
            placeholder="Anything that you'll want to find again"
            multiline
            textAlignVertical="top"
            className="h-40"
            invalid={!!errors.notes}
            value={form.notes}
            onChangeText={(notes) => change({ notes })}
          />
        </Field>
      </PageScroll>
    </Page>
  );
}
