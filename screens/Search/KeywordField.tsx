import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useRef } from "react";
import { Text, View, type TextInput, type TextInputProps } from "react-native";
import Glyph from "@/components/Glyph";
import IconButton from "@/components/IconButton";
import TextBox from "@/components/TextBox";
import { changeFilter, typeKeyword, useSearch } from "@/hooks/useSearch";
import { KEYWORD_LIMIT } from "@/search/parse";

interface Props extends Pick<TextInputProps, "onFocus" | "onBlur"> {
  onSubmit: () => void;
}

/** The only part of the screen that renders on a keystroke. */
export default function KeywordField({ onSubmit, onFocus, onBlur }: Props) {
  const typed = useSearch((state) => state.typed);
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    changeFilter({ keyword: "" });
    input.current?.focus();
  };
  return (
    <View className="flex-1">
      <View className="justify-center">
        <TextBox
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
          onSubmitEditing={onSubmit}
          onFocus={onFocus}
          onBlur={onBlur}
        />
        <View className="pointer-events-none absolute left-4">
          <Glyph icon={Search} color="dim" size={20} />
        </View>
        {typed !== "" && (
          <View className="absolute right-0">
            <IconButton icon={X} size={20} label="Clear keyword" onPress={clear} />
          </View>
        )}
      </View>
      {typed.length >= KEYWORD_LIMIT && (
        <Text role="alert" className="pt-1 text-sm font-bold text-gold">
          A keyword ends at {KEYWORD_LIMIT} characters.
        </Text>
      )}
    </View>
  );
}
