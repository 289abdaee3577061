import { useIsFocused } from "@react-navigation/native";
import { Text } from "react-native";
import Typography from "@/components/Typography";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Results } from "@/search/search";
import { entryCount, playTime } from "@/utils/text";

function totalsText({ count, playedMin, plannedMin, averageMin }: Results): string {
  return [
    count > 0 && `${playTime(playedMin)} played`,
    averageMin !== null && `${playTime(averageMin)} average`,
    plannedMin > 0 && `${playTime(plannedMin)} planned`,
  ]
    .filter(Boolean)
    .join(" · ");
}

export default function Summary({ results }: { results: Results | null }) {
  const count = results ? entryCount(results.count) : "";
  const totals = results ? totalsText(results) : "";
  const spoken = totals ? `${count}, ${totals}` : count;
  useAnnouncement(useIsFocused() ? spoken : "");

  return (
    <Typography role="status" aria-live="polite" variant="chip" color="dim" className="flex-1 py-1 pl-1">
      {results ? (
        <>
          <Text testID="search-count" className="text-white">
            {count}
          </Text>
          {totals !== "" && " · "}
          <Text testID="search-total">{totals}</Text>
        </>
      ) : (
        "Preparing search…"
      )}
    </Typography>
  );
}
