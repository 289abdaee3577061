import { useEffect, useState } from "react";
import { View } from "react-native";
import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import Typography from "@/components/Typography";
import { changeFilter, startSearch } from "@/hooks/useSearch";
import { wayOutLabel, waysOut, type WayOut } from "@/search/waysOut";
import type { AnsweredSearch } from "../SearchProvider";

/** It stands above the close matches, and so keeps to two lines, whose height never changes. */
export default function NoMatches({ search }: { search: AnsweredSearch }) {
  const [found, setFound] = useState<{ search: AnsweredSearch; ways: WayOut[] } | null>(null);
  useEffect(() => {
    const { text, filter, scope } = search;
    const timer = setTimeout(() => setFound({ search, ways: waysOut(text, filter, scope) }), 0);
    return () => clearTimeout(timer);
  }, [search]);
  const ways = found?.search === search ? found.ways : [];

  return (
    <View className="gap-1 pb-2">
      <Typography className="px-1">No matching entries</Typography>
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
