import Pin from "lucide-react-native/icons/pin";
import Chip from "@/components/Chip";
import { removeRecent } from "@/hooks/useRecents";
import type { RecentFilter } from "@/search/recents/recent";
import { recentLabel } from "./recentLabel";

interface Props {
  recent: RecentFilter;
  onApply: (recent: RecentFilter) => void;
}

export default function RecentChip({ recent, onApply }: Props) {
  const text = recentLabel(recent);
  return (
    <Chip
      testID="recent-filter"
      text={text}
      label={recent.pinned ? `${text}, pinned` : undefined}
      icon={recent.pinned ? Pin : undefined}
      onPress={() => onApply(recent)}
      remove={
        recent.pinned ? undefined : { label: `Remove recent filter ${text}`, onPress: () => removeRecent(recent) }
      }
    />
  );
}
