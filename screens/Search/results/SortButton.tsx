import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useState } from "react";
import { Text, View } from "react-native";
import Glyph from "@/components/Glyph";
import Sheet from "@/components/Sheet";
import Touch from "@/components/Touch";
import { changeSort, useSearch } from "@/hooks/useSearch";
import { SORTS, type Sort } from "@/search/sort";
import { capitalized } from "@/utils/text";
import OptionRow from "../OptionRow";

const nameOf = (sort: Sort): string => (sort === "best" ? "Best match" : capitalized(sort));

export default function SortButton() {
  const chosen = useSearch((state) => state.sort);
  const hasKeyword = useSearch((state) => state.filter.keyword.trim() !== "");
  const sort = chosen === "best" && !hasKeyword ? "newest" : chosen;
  const [open, setOpen] = useState(false);
  const pick = (option: Sort): void => {
    // Without a keyword, Newest is the default, which a later keyword turns into Best match.
    changeSort(option === "newest" && !hasKeyword ? "best" : option);
    setOpen(false);
  };
  return (
    <>
      <Touch
        testID="search-sort"
        aria-label={`Sort: ${nameOf(sort)}`}
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-1 pr-1"
      >
        <Glyph icon={ArrowUpDown} color="accent" size={16} />
        <Text maxFontSizeMultiplier={1.3} className="text-[13px] font-bold text-accent">
          {nameOf(sort)}
        </Text>
      </Touch>
      {open && (
        <Sheet title="Sort" onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label="Sort" className="gap-2 px-4 pb-4">
            {SORTS.filter((option) => hasKeyword || option !== "best").map((option) => (
              <OptionRow
                key={option}
                role="radio"
                name={nameOf(option)}
                checked={option === sort}
                onPress={() => pick(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
