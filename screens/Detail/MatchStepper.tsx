import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { View } from "react-native";
import IconButton from "@/components/IconButton";
import Typography from "@/components/Typography";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatCount } from "@/journal/formatCount";

interface Props {
  current: number;
  count: number;
  onChange: (current: number) => void;
}

/** Steps through the matches in the notes, and round again. */
export default function MatchStepper({ current, count, onChange }: Props) {
  const place = `${formatCount(current + 1)} of ${formatCount(count)}`;
  useAnnouncement(place);
  return (
    <View className="flex-row items-center rounded-2xl bg-white/10">
      <IconButton
        repeatable
        icon={ChevronUp}
        label="Previous match"
        onPress={() => onChange((current + count - 1) % count)}
      />
      <Typography testID="match-place" role="status" aria-live="polite" className="min-w-14 text-center">
        {place}
      </Typography>
      <IconButton repeatable icon={ChevronDown} label="Next match" onPress={() => onChange((current + 1) % count)} />
    </View>
  );
}
