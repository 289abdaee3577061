import { Text } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Results } from "@/search/search";
import { entryCount, playTime } from "@/utils/text";

export default function Summary({ results }: { results: Results | null }) {
  const count = results ? entryCount(results.count) : "";
  const planned = results?.plannedMin ? ` · ${playTime(results.plannedMin)} planned` : "";
  const total = results ? `${playTime(results.playedMin)} played${planned}` : "";
  useAnnouncement(count && `${count}, ${total}`);

  return (
    <Text role="status" aria-live="polite" className="px-1 pb-1.5 text-sm font-bold text-dim">
      {results ? (
        <>
          <Text testID="search-count" className="text-white">
            {count}
          </Text>
          {" · "}
          <Text testID="search-total">{total}</Text>
        </>
      ) : (
        "Preparing search…"
      )}
    </Text>
  );
}
