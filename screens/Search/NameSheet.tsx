import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { Text, View } from "react-native";
import RowList from "@/components/RowList";
import Sheet from "@/components/Sheet";
import TextBox from "@/components/TextBox";
import { narrowByName } from "@/search/names";
import OptionRow from "./OptionRow";

interface Option {
  name: string;
  count: number;
}

interface Props {
  title: string;
  /** What the options are, in the plural. */
  kind: string;
  role: "radio" | "checkbox";
  names: string[];
  chosen: string[];
  countOf: (name: string) => number;
  onPick: (name: string) => void;
  onClose: () => void;
}

/** A long list of games or tags. Its order is set when it opens, chosen ones first, and then stays. */
export default function NameSheet({ title, kind, role, names, chosen, countOf, onPick, onClose }: Props) {
  const [typed, setTyped] = useState("");
  const list = useRef<FlashListRef<Option>>(null);
  const [options] = useState(() =>
    [...new Set([...chosen, ...names])]
      .map((name) => ({ name, count: countOf(name), rank: chosen.includes(name) ? 0 : 1 }))
      .sort((a, b) => a.rank - b.rank || b.count - a.count || (a.name < b.name ? -1 : 1)),
  );
  const narrow = (text: string): void => {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <Sheet tall title={title} onClose={onClose}>
      <View className="px-4 pb-4">
        <TextBox
          label={`Find ${kind}`}
          placeholder={`Find ${kind}`}
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          onChangeText={narrow}
        />
      </View>
      <RowList<Option>
        ref={list}
        data={narrowByName(options, typed)}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <OptionRow
            role={role}
            name={item.name}
            count={item.count}
            checked={chosen.includes(item.name)}
            onPress={() => onPick(item.name)}
          />
        )}
        ListEmptyComponent={
          <Text className="p-4 text-center text-base font-semibold text-dim">
            {options.length === 0 ? `Your entries have no ${kind} yet.` : `None of your ${kind} has that in its name.`}
          </Text>
        }
      />
    </Sheet>
  );
}
