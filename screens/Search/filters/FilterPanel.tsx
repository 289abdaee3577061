import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { Fragment, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import IconButton from "@/components/IconButton";
import { GROUP_NAMES } from "@/search/filter";
import RecentFilters from "../recents/RecentFilters";
import type { Answered } from "../useResults";
import ActiveFilters from "./ActiveFilters";
import { CONTROLS } from "./controls";
import { FoldedContext } from "./folded";
import Suggestions from "./Suggestions";

interface Props {
  search: Answered | null;
  folded: boolean;
  onUnfold: () => void;
}

/** Every filter: wrapped over several lines at rest, or folded into one that scrolls. Folding remounts none. */
export default function FilterPanel({ search, folded, onUnfold }: Props) {
  const row = useRef<ScrollView>(null);
  const keyword = search?.filter.keyword;
  // The suggestions for a new keyword stand at the row's start.
  useEffect(() => row.current?.scrollTo({ x: 0, animated: false }), [folded, keyword]);

  return (
    // On a small phone with large text, the lines scroll so that the results keep some room.
    <ScrollView bounces={false} keyboardShouldPersistTaps="handled" className="mt-0.5 grow-0">
      <View className="flex-row items-center">
        {folded && (
          <View className="pl-2">
            <IconButton icon={SlidersHorizontal} size={20} label="Show all filters" onPress={onUnfold} />
          </View>
        )}
        <ScrollView
          ref={row}
          horizontal
          role="group"
          aria-label="Filters"
          scrollEnabled={folded}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          contentContainerClassName={folded ? "" : "w-full"}
        >
          <View className={`flex-row items-center gap-x-1 ${folded ? "pr-4" : "flex-1 flex-wrap px-4"}`}>
            <FoldedContext value={folded}>
              {search && <Suggestions search={search} />}
              {GROUP_NAMES.map((name) => (
                <Fragment key={name}>{CONTROLS[name](search)}</Fragment>
              ))}
              <RecentFilters />
            </FoldedContext>
          </View>
        </ScrollView>
      </View>
      {folded && <ActiveFilters />}
    </ScrollView>
  );
}
