import { View } from "react-native";
import Chip from "@/components/Chip";
import TextField from "@/components/TextField";
import { withTagsEntered, type EntryForm } from "@/journal/form";
import TagSuggestions from "./TagSuggestions";
import type { ChangeForm } from "./useEditor";

interface Props {
  form: EntryForm;
  invalid: boolean;
  onChange: ChangeForm;
  /** The suggestions are about to show below the input, where the keyboard may be. */
  onStartTyping: () => void;
}

export default function TagsInput({ form, invalid, onChange, onStartTyping }: Props) {
  return (
    <>
      <TextField
        testID="field-tags"
        label="Tags"
        placeholder="Type a tag, then Enter"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        invalid={invalid}
        value={form.tagText}
        onChangeText={(tagText) => {
          if (form.tagText === "") onStartTyping();
          onChange({ tagText });
        }}
        onSubmitEditing={() => onChange(withTagsEntered)}
      />
      {form.tagText !== "" && (
        <TagSuggestions form={form} onPick={(tag) => onChange((before) => withTagsEntered(before, tag))} />
      )}
      {form.tags.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {form.tags.map((tag) => (
            <Chip
              key={tag}
              text={tag}
              remove={{
                label: `Remove tag ${tag}`,
                onPress: () => onChange({ tags: form.tags.filter((other) => other !== tag) }),
              }}
            />
          ))}
        </View>
      )}
    </>
  );
}
