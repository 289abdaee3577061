import { useEffect, useState } from "react";
import { Text, View } from "react-native";
import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import { changeFilter, startSearch } from "@/hooks/useSearch";
import { wayOutLabel, waysOut, type WayOut } from "@/search/waysOut";
import type { Answered } from "../useResults";

/** It stands above the close matches, and so keeps to two lines, whose height never changes. */
export default function NoMatches({ search }: { search: Answered }) {
  const [found, setFound] = useState<{ search: Answered; ways: WayOut[] } | null>(null);
  useEffect(() => {
    const { text, filter, scope } = search;
    const timer = setTimeout(() => setFound({ search, ways: waysOut(text, filter, scope) }), 0);
    return () => clearTimeout(timer);
  }, [search]);
  const ways = found?.search === search ? found.ways : [];

  return (
    <View className="gap-1 pb-2">
      <Text className="px-1 text-base font-bold text-white">No matching entries</Text>
      <View className="flex-row items-center gap-1.5">
        <ChipRow label="Ways out" inset>
          {ways.map((way) => {
            const label = wayOutLabel(way, search.filter);
            return (
              <Chip
                key={label}
                testID="way-out"
                text={label}

                count={way.count}
                onPress={() => changeFilter(way.filter)}
              />
            );
          })}
        </ChipRow>
        <Chip active text="Clear filters" onPress={() => startSearch()} />
      </View>
    </View>
  );
}
