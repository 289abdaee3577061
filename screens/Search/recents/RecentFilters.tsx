import Pin from "lucide-react-native/icons/pin";
import { useState } from "react";
import { Keyboard, Text } from "react-native";
import Chip from "@/components/Chip";
import Glyph from "@/components/Glyph";
import Touch from "@/components/Touch";
import { removeRecent } from "@/hooks/useRecents";
import { filterKey } from "@/search/filter";
import PanelLine from "../filters/PanelLine";
import { recentLabel } from "./recentLabel";
import RecentsSheet from "./RecentsSheet";
import { useSteadyRecents } from "./useSteadyRecents";

/** The row is there even when it is empty, so that the first recent filter moves nothing. */
export default function RecentFilters() {
  const { recents, apply } = useSteadyRecents();
  const [open, setOpen] = useState(false);
  const show = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <PanelLine label="Recent filters">
      {recents.length === 0 ? (
        <Text className="pl-1 text-xs text-dim">
          <Text className="font-bold">Recent filters</Text> will be here
        </Text>
      ) : (
        <Touch aria-label="Pin or read recent filters" onPress={show} className="flex-row items-center gap-1 px-1">
          <Text className="text-xs font-bold text-accent">Recent filters</Text>
          <Glyph icon={Pin} color="accent" size={14} />
        </Touch>
      )}
      {recents.map((recent) => {
        const text = recentLabel(recent);
        return (
          <Chip
            key={filterKey(recent)}
            testID="recent-filter"
            text={text}
            label={recent.pinned ? `${text}, pinned` : undefined}
            icon={recent.pinned ? Pin : undefined}
            onPress={() => apply(recent)}
            remove={
              recent.pinned ? undefined : { label: `Remove recent filter ${text}`, onPress: () => removeRecent(recent) }
            }
          />
        );
      })}
      {open && <RecentsSheet recents={recents} onApply={apply} onClose={() => setOpen(false)} />}
    </PanelLine>
  );
}
