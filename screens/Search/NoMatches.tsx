import { useEffect, useState } from "react";
import { Text, View } from "react-native";
import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import { changeFilter } from "@/hooks/useSearch";
import { NO_FILTER } from "@/search/filter";
import { waysOut, type WayOut } from "@/search/waysOut";
import { wayOutLabel } from "./labels";
import type { Answered } from "./useResults";

/** It stands above the close matches, and so keeps to two lines, whose height never changes. */
export default function NoMatches({ search }: { search: Answered }) {
  const [found, setFound] = useState<{ search: Answered; ways: WayOut[] } | null>(null);
  useEffect(() => {
    const { index, text, filter, today } = search;
    const timer = setTimeout(() => setFound({ search, ways: waysOut(index, text, filter, today) }), 0);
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
                text={label.replace(/^Search for /, "")}
                label={label}
                count={way.count}
                onPress={() => changeFilter(way.filter)}
              />
            );
          })}
        </ChipRow>
        <Chip active text="Clear filters" onPress={() => changeFilter(NO_FILTER)} />
      </View>
    </View>
  );
}
