import { useState } from "react";
import { View } from "react-native";
import FirstEntryPrompt from "@/components/FirstEntryPrompt";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import RowList from "@/components/RowList";
import SegmentedControl from "@/components/SegmentedControl";
import Touchable from "@/components/Touchable";
import TypeBadge from "@/components/TypeBadge";
import Typography from "@/components/Typography";
import { useEntries, useNow } from "@/hooks/useOnScreen";
import { useOpenSearch } from "@/hooks/useOpenSearch";
import { libraryOf, type GameSummary, type LibraryOrder } from "@/journal/library";
import { counted, playTime, shortDate } from "@/utils/text";

const ORDERS: LibraryOrder[] = ["time", "name"];
const orderName = (order: LibraryOrder): string => (order === "time" ? "Play time" : "Name");

export default function LibraryScreen() {
  const openSearch = useOpenSearch();
  const [order, setOrder] = useState<LibraryOrder>("time");
  const entries = useEntries();
  const now = useNow();
  const games = libraryOf(entries, now, order);

  const renderItem = ({ item: { name, totalMin, sessionCount, lastPlayedAt } }: { item: GameSummary }) => (
    <Touchable
      testID="library-row"
      onPress={() => openSearch({ games: { include: [name], exclude: [] } })}
      className="mb-2 flex-row items-center gap-3 rounded-3xl bg-white/10 py-2.5 pl-2.5 pr-3.5"
    >
      <TypeBadge type="session" />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Typography className="flex-1 text-left">{name}</Typography>
          <Typography variant="figure">{playTime(totalMin)}</Typography>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Typography variant="small" color="dim">
            {counted(sessionCount, "session")}
          </Typography>
          <Typography variant="small" color="dim">
            {lastPlayedAt ? `Last played ${shortDate(lastPlayedAt)}` : "Not played yet"}
          </Typography>
        </View>
      </View>
    </Touchable>
  );

  return (
    <Page title="Library">
      {games.length === 0 ? (
        <PageScroll>
          <FirstEntryPrompt title="No games yet — log your first session" />
        </PageScroll>
      ) : (
        <>
          <View className="p-4">
            <SegmentedControl label="Sort by" options={ORDERS} value={order} nameOf={orderName} onChange={setOrder} />
          </View>
          {/* A new order is a new list, which starts at its top. */}
          <RowList key={order} data={games} renderItem={renderItem} />
        </>
      )}
    </Page>
  );
}
