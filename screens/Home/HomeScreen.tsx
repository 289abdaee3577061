import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Flame from "lucide-react-native/icons/flame";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Settings from "lucide-react-native/icons/settings";
import { View } from "react-native";
import Card from "@/components/Card";
import EntryRow from "@/components/EntryRow";
import FirstEntryPrompt from "@/components/FirstEntryPrompt";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import NewEntryButton from "@/components/NewEntryButton";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import Section from "@/components/Section";
import StatCard from "@/components/StatCard";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import { useEntries, useToday } from "@/hooks/useOnScreen";
import { useOpenSearch } from "@/hooks/useOpenSearch";
import { dashboardOf } from "@/journal/stats";
import { playTime } from "@/utils/text";
import DraftReminder from "./DraftReminder";
import { usePreloadedTabs } from "./usePreloadedTabs";

const PREVIEW = 5;

export default function HomeScreen() {
  const navigation = useNavigation();
  const openSearch = useOpenSearch();
  const entries = useEntries();
  const today = useToday();
  usePreloadedTabs(entries.length > 0);
  const { todaysEntries, todayMin, activeQuests, streak } = dashboardOf(entries, today);
  const seeAll = (): void => navigation.navigate("Tabs", { screen: "Timeline", params: { todayRequest: Date.now() } });

  return (
    <Page
      title="Home"
      right={
        <IconButton
          icon={Settings}
          label="Settings"
          testID="open-settings"
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <PageScroll>
        <View className="flex-row flex-wrap gap-2">
          <StatCard
            testID="today-play-time"
            value={playTime(todayMin)}
            label="Today's play time"
            icon={<Icon icon={Clock} color="accent" />}
          />
          <StatCard
            testID="active-quests"
            value={activeQuests}
            label="Active quests"
            onPress={() => openSearch({ types: ["quest"], statuses: ["playing"] })}
            icon={<Icon icon={ScrollText} color="info" />}
          />
          <StatCard testID="streak" value={streak} label="Day streak" icon={<Icon icon={Flame} color="gold" />} />
        </View>
        <DraftReminder />
        {entries.length === 0 ? (
          <FirstEntryPrompt />
        ) : (
          <Section
            title="Today"
            action={
              <Touchable onPress={seeAll} className="justify-center pl-4">
                <Typography color="accent">See all</Typography>
              </Touchable>
            }
          >
            {todaysEntries.length > 0 ? (
              <View>
                {todaysEntries.slice(0, PREVIEW).map((entry) => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
              </View>
            ) : (
              <Card>
                <Typography color="dim" className="text-center">
                  Nothing logged today. Tap + after you play.
                </Typography>
              </Card>
            )}
          </Section>
        )}
        {/* Room for the last row to scroll clear of the floating button. */}
        <View className="h-16" />
      </PageScroll>
      <NewEntryButton />
    </Page>
  );
}
