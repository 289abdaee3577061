import { useEffect, useState } from "react";
import { View } from "react-native";
import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import Typography from "@/components/Typography";
import { changeFilter, startSearch } from "@/hooks/useSearch";
import { wayOutLabel, waysOut, type WayOut } from "@/search/waysOut";
import type { AnsweredSearch } from "../SearchProvider";

/** Above close matches it keeps to two lines, whose height never changes. With none, its ways out have the room to wrap. */
export default function NoMatches({ search }: { search: AnsweredSearch }) {
  const [found, setFound] = useState<{ search: AnsweredSearch; ways: WayOut[]; wraps: boolean } | null>(null);
  useEffect(() => {
    const { text, filter, scope, results } = search;
    const find = (): void =>
      setFound({ search, ways: waysOut(text, filter, scope), wraps: results.closeMatches().length === 0 });
    const timer = setTimeout(find, 0);
    return () => clearTimeout(timer);
  }, [search]);
  const { ways, wraps } = found?.search === search ? found : { ways: [], wraps: false };
  const chips = ways.map((way) => {
    const label = wayOutLabel(way, search.filter);
    return (
      <Chip key={label} testID="way-out" text={label} count={way.count} onPress={() => changeFilter(way.filter)} />
    );
  });

  return (
    <View className="gap-1 pb-2">
      <Typography className="px-1">No matching entries</Typography>
      <View className={`flex-row items-center gap-x-1.5 ${wraps ? "flex-wrap" : ""}`}>
        {wraps ? (
          chips
        ) : (
          <ChipRow label="Ways out" inset>
            {chips}
          </ChipRow>
        )}
        <Chip active text="Clear filters" onPress={() => startSearch()} />
      </View>
    </View>
  );
}
