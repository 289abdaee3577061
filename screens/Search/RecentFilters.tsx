import { useRef } from "react";
import { Text, type ScrollView } from "react-native";
import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import { applyRecent, removeRecent, useRecents } from "@/hooks/useRecents";
import { recentKey } from "@/search/recents";
import { haptics } from "@/services/haptics";
import { filterLabel } from "./labels";

/** The row is there even when it is empty, so that the first recent filter moves nothing. */
export default function RecentFilters() {
  const recents = useRecents();
  const row = useRef<ScrollView>(null);
  return (
    <ChipRow ref={row} label="Recent filters">
      <Text className="pr-1 text-xs font-bold text-dim">Recent filters</Text>
      {recents.length === 0 && <Text className="text-xs text-dim">Your last five will be here.</Text>}
      {recents.map((recent) => (
        <Chip
          key={recentKey(recent)}
          testID="recent-filter"
          text={filterLabel(recent)}
          onPress={() => {
            haptics.tick();
            applyRecent(recent);
            row.current?.scrollTo({ x: 0 });
          }}
          remove={{ label: `Remove recent filter ${filterLabel(recent)}`, onPress: () => removeRecent(recent) }}
        />
      ))}
    </ChipRow>
  );
}
