import Pin from "lucide-react-native/icons/pin";
import { useState } from "react";
import { Keyboard } from "react-native";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import PanelLine from "../filters/PanelLine";
import RecentChip from "./RecentChip";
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
    <PanelLine scrolls label="Recent filters">
      {recents.length === 0 ? (
        <Typography variant="caption" color="dim" className="pl-1">
          Recent filters will be here
        </Typography>
      ) : (
        <Touchable aria-label="Pin or read recent filters" onPress={show} className="flex-row items-center gap-1 px-1">
          <Typography variant="caption" color="accent">
            Recent filters
          </Typography>
          <Icon icon={Pin} color="accent" size={14} />
        </Touchable>
      )}
      {recents.map((recent, at) => (
        // Keyed by place, so that a growing search rewrites its chip and does not mount another.
        <RecentChip key={at} recent={recent} onApply={apply} />
      ))}
      {open && <RecentsSheet recents={recents} onApply={apply} onClose={() => setOpen(false)} />}
    </PanelLine>
  );
}
