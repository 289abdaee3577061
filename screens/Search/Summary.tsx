import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useState } from "react";
import { Text, View } from "react-native";
import Glyph from "@/components/Glyph";
import Touch from "@/components/Touch";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { changeSort } from "@/hooks/useSearch";
import { SORTS, type Sort } from "@/search/filter";
import type { Results } from "@/search/results";
import { capitalized, entryCount, playTime } from "@/utils/text";
import OptionRow from "./OptionRow";
import Sheet from "./Sheet";

export default function Summary({ results, sort }: { results: Results | null; sort: Sort }) {
  const [sorting, setSorting] = useState(false);
  const count = results ? entryCount(results.count) : "";
  const played = results ? `${playTime(results.sessionMin)} played` : "";
  useAnnouncement(count && `${count}, ${played}`);

  return (
    <View className="flex-row items-center gap-2">
      <Text role="status" aria-live="polite" className="flex-1 text-sm font-bold text-dim">
        {results ? (
          <>
            <Text testID="search-count" className="text-white">
              {count}
            </Text>
            {" · "}
            <Text testID="search-total">{played}</Text>
          </>
        ) : (
          "Preparing search…"
        )}
      </Text>
      <Touch
        testID="search-sort"
        aria-label={`Sort: ${capitalized(sort)}`}
        onPress={() => setSorting(true)}
        className="flex-row items-center gap-1"
      >
        <Glyph icon={ArrowUpDown} color="accent" size={16} />
        <Text className="text-sm font-bold text-accent">{capitalized(sort)}</Text>
      </Touch>
      {sorting && (
        <Sheet title="Sort" onClose={() => setSorting(false)}>
          <View role="radiogroup" aria-label="Sort" className="px-4 pb-2">
            {SORTS.map((option) => (
              <OptionRow
                key={option}
                role="radio"
                name={capitalized(option)}
                checked={option === sort}
                onPress={() => {
                  changeSort(option);
                  setSorting(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
