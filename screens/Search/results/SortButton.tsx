import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useState } from "react";
import { View } from "react-native";
import Icon from "@/components/Icon";
import Sheet from "@/components/Sheet";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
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
      <Touchable
        testID="search-sort"
        aria-label={`Sort: ${nameOf(sort)}`}
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-1 pr-1"
      >
        <Icon icon={ArrowUpDown} color="accent" size={16} />
        <Typography maxFontSizeMultiplier={1.3} variant="chip" color="accent">
          {nameOf(sort)}
        </Typography>
      </Touchable>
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
