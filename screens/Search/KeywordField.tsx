import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useRef } from "react";
import { View, type TextInput, type TextInputProps } from "react-native";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import TextField from "@/components/TextField";
import Typography from "@/components/Typography";
import { changeFilter, commitKeyword, markUsed, typeKeyword, useSearch } from "@/hooks/useSearch";
import { KEYWORD_LIMIT } from "@/search/parse";

function submit(): void {
  commitKeyword();
  markUsed();
}

/** The only part of the screen that renders on a keystroke. */
export default function KeywordField({ onFocus, onBlur }: Pick<TextInputProps, "onFocus" | "onBlur">) {
  const typed = useSearch((state) => state.typed);
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    changeFilter({ keyword: "" });
    input.current?.focus();
  };
  return (
    <View className="flex-1">
      <View className="justify-center">
        <TextField
          ref={input}
          testID="search-keyword"
          label="Keyword"
          role="searchbox"
          placeholder="Titles, games, tags, notes"
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          maxLength={KEYWORD_LIMIT}
          compact
          className="pl-11 pr-11"
          value={typed}
          onChangeText={typeKeyword}
          onSubmitEditing={submit}
          onFocus={onFocus}
          onBlur={onBlur}
        />
        <View className="pointer-events-none absolute left-4">
          <Icon icon={Search} color="dim" size={20} />
        </View>
        {typed !== "" && (
          <View className="absolute right-0">
            <IconButton icon={X} size={20} label="Clear keyword" onPress={clear} />
          </View>
        )}
      </View>
      {typed.length >= KEYWORD_LIMIT && (
        <Typography role="alert" variant="small" color="gold" className="pt-1">
          A keyword ends at {KEYWORD_LIMIT} characters.
        </Typography>
      )}
    </View>
  );
}
