import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import RowList from "@/components/RowList";
import TextField from "@/components/TextField";
import Typography from "@/components/Typography";
import { withName, withoutName, type Selection, type Side } from "@/search/filters/selection";
import { searchNames } from "@/search/names";
import NameRow from "./NameRow";

interface Props<Value extends Selection> {
  /** What the options are, in the plural. */
  kind: string;
  names: Iterable<string>;
  value: Value;
  countOf: (name: string) => number;
  onChange: (value: Value) => void;
  /** Stands between the field and the list. */
  children?: ReactNode;
}

/** A long list of games or tags. Its order is set when it opens, chosen ones first, and then stays. */
export default function NamePicker<Value extends Selection>({
  kind,
  names,
  value,
  countOf,
  onChange,
  children,
}: Props<Value>) {
  const [typed, setTyped] = useState("");
  const list = useRef<FlashListRef<{ name: string }>>(null);
  const sideOf = (name: string): Side | undefined =>
    value.include.includes(name) ? "include" : value.exclude.includes(name) ? "exclude" : undefined;
  const [options] = useState(() =>
    [...new Set([...value.include, ...value.exclude, ...names])]
      .map((name) => ({ name, count: countOf(name), rank: sideOf(name) ? 0 : 1 }))
      .sort((a, b) => a.rank - b.rank || b.count - a.count || (a.name < b.name ? -1 : 1)),
  );
  const fitting = searchNames(options, typed.replace(/^#(?=.)/, ""));

  const find = (text: string): void => {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const toggle = (side: Side, name: string): void =>
    onChange(sideOf(name) === side ? withoutName(value, name) : withName(value, side, name));

  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <TextField
          testID="sheet-find"
          label={`Find ${kind}`}
          placeholder={`Find ${kind}`}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          value={typed}
          onChangeText={find}
          onSubmitEditing={() =>
            typed.trim() !== "" && fitting.length > 0 && onChange(withName(value, "include", fitting[0].name))
          }
        />
        {children}
      </View>
      <RowList<{ name: string }>
        ref={list}
        data={fitting}
        renderItem={({ item: { name } }) => (
          <NameRow name={name} count={countOf(name)} side={sideOf(name)} onToggle={toggle} />
        )}
        ListEmptyComponent={
          <Typography color="dim" className="p-4 text-center">
            {options.length === 0 ? `Your entries have no ${kind} yet.` : `None of your ${kind} has that in its name.`}
          </Typography>
        }
      />
    </>
  );
}
