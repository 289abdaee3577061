import ListFilter from "lucide-react-native/icons/list-filter";
import { Fragment, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import IconButton from "@/components/IconButton";
import { useSearch } from "@/hooks/useSearch";
import { GROUP_NAMES } from "@/search/filter";
import RecentFilters from "../recents/RecentFilters";
import ActiveFilters from "./ActiveFilters";
import { CONTROLS } from "./controls";
import { FoldedContext } from "./folded";
import Suggestions from "./Suggestions";

interface Props {
  folded: boolean;
  onUnfold: () => void;
}

/** Every filter: wrapped over several lines at rest, or folded into one that scrolls. Folding remounts none. */
export default function FilterPanel({ folded, onUnfold }: Props) {
  const row = useRef<ScrollView>(null);
  // The row goes back to its start on unfolding, and for a new keyword, whose suggestions stand there.
  useEffect(() => {
    if (!folded) return;
    const rewind = (): void => row.current?.scrollTo({ x: 0, animated: false });
    const stop = useSearch.subscribe((now, before) => now.filter.keyword !== before.filter.keyword && rewind());
    return () => {
      stop();
      rewind();
    };
  }, [folded]);

  return (
    // On a small phone with large text, the lines scroll so that the results keep some room.
    <ScrollView bounces={false} keyboardShouldPersistTaps="handled" className="mt-0.5 grow-0">
      <View className="flex-row items-center">
        {folded && (
          <View className="pl-2">
            <IconButton icon={ListFilter} size={20} label="Show all filters" onPress={onUnfold} />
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
              <Suggestions />
              {GROUP_NAMES.map((name) => (
                <Fragment key={name}>{CONTROLS[name]}</Fragment>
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
