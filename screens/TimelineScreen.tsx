import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { format } from "date-fns/format";
import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";
import EntryRow from "@/components/EntryRow";
import FirstEntryPrompt from "@/components/FirstEntryPrompt";
import NewEntryButton from "@/components/NewEntryButton";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import RowList from "@/components/RowList";
import Typography from "@/components/Typography";
import { useGrowingLimit } from "@/hooks/useGrowingLimit";
import { useEntries, useToday } from "@/hooks/useOnScreen";
import { shiftDay } from "@/journal/days";
import { firstBefore } from "@/journal/order";
import { withHeaders, type TimelineItem } from "@/journal/timeline";
import type { TabParams } from "@/types/navigation";
import { dayHeading } from "@/utils/text";

const kindOf = (item: TimelineItem): string => item.kind;

export default function TimelineScreen({ route }: BottomTabScreenProps<TabParams, "Timeline">) {
  const entries = useEntries();
  const today = useToday();
  const list = useRef<FlashListRef<TimelineItem>>(null);
  const loaded = useRef(false);
  useScrollToTop(list);

  // The rows always reach today, however many lie in the future.
  const upcoming = firstBefore(entries, shiftDay(today, 1));
  const { limit, grow } = useGrowingLimit(entries.length - upcoming);
  const items = withHeaders(entries.slice(0, upcoming + limit));

  const todayRequest = route.params?.todayRequest;
  const scrollToToday = (): void => {
    if (!loaded.current || todayRequest === undefined) return;
    const index = items.findIndex(
      (item) => item.kind !== "entry" && item.start <= today && (item.kind === "day" || upcoming === 0),
    );
    if (index < 0) list.current?.scrollToEnd({ animated: false });
    else void list.current?.scrollToIndex({ index, animated: false });
  };
  const onRequest = useEffectEvent(scrollToToday);
  useEffect(() => onRequest(), [todayRequest]);

  const renderItem = ({ item }: { item: TimelineItem }) => {
    if (item.kind === "entry") {
      return <EntryRow entry={item.entry} />;
    }
    return item.kind === "month" ? (
      <Typography role="heading" aria-level={2} variant="heading" className="pt-4">
        {format(item.start, "MMMM yyyy")}
      </Typography>
    ) : (
      <Typography
        role="heading"
        aria-level={3}
        variant="small"
        color={item.start === today ? "accent" : "dim"}
        className="py-2"
      >
        {dayHeading(item.start, today)}
      </Typography>
    );
  };

  return (
    <Page title="Timeline">
      {entries.length === 0 ? (
        <PageScroll>
          <FirstEntryPrompt />
        </PageScroll>
      ) : (
        <RowList
          ref={list}
          data={items}
          renderItem={renderItem}
          getItemType={kindOf}
          onEndReached={grow}
          // Room for the last row to scroll clear of the floating button.
          ListFooterComponent={<View className="h-16" />}
          onLoad={() => {
            loaded.current = true;
            scrollToToday();
          }}
        />
      )}
      <NewEntryButton />
    </Page>
  );
}
