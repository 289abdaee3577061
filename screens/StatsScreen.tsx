import { View } from "react-native";
import BarChartRow from "@/components/BarChartRow";
import Card from "@/components/Card";
import EntryRow from "@/components/EntryRow";
import FirstEntryPrompt from "@/components/FirstEntryPrompt";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import Section from "@/components/Section";
import StatCard from "@/components/StatCard";
import Typography from "@/components/Typography";
import { useEntries } from "@/hooks/useOnScreen";
import { ENTRY_TYPES } from "@/journal/entry";
import { formatCount } from "@/journal/formatCount";
import { completionPercent, statsOf } from "@/journal/stats";
import { capitalized, playTime } from "@/utils/text";

export default function StatsScreen() {
  const entries = useEntries();
  const { overall, byType, longestSessions, topGames } = statsOf(entries);
  const types = ENTRY_TYPES.map((type) => ({ id: type, label: `${capitalized(type)}s`, tally: byType[type] }));

  return (
    <Page title="Stats">
      <PageScroll>
        {entries.length === 0 ? (
          <FirstEntryPrompt title="No stats yet — log your first session" />
        ) : (
          <>
            <View className="flex-row flex-wrap gap-2">
              <View className="w-full">
                <StatCard testID="total-entries" value={overall.total} label="Total entries" />
              </View>
              {types.map(({ id, label, tally }) => (
                <StatCard key={id} testID={`total-${id}`} value={tally.total} label={label} />
              ))}
            </View>
            <Section title="Completion rate">
              <Card>
                {[{ id: "overall", label: "Overall", tally: overall }, ...types].map(({ id, label, tally }) => {
                  const percent = completionPercent(tally);
                  return (
                    <BarChartRow
                      key={id}
                      testID={`completion-${id}`}
                      label={label}
                      detail={`${formatCount(tally.completed)} of ${formatCount(tally.total)}`}
                      figure={`${percent}%`}
                      share={percent / 100}
                    />
                  );
                })}
              </Card>
            </Section>
            {topGames.length === 0 ? (
              <Card>
                <Typography color="dim" className="text-center">
                  Log a played session with a duration to see your longest sessions and top games.
                </Typography>
              </Card>
            ) : (
              <>
                <Section title="Longest sessions">
                  <View className="-mb-2">
                    {longestSessions.map((entry) => (
                      <EntryRow key={entry.id} entry={entry} dated />
                    ))}
                  </View>
                </Section>
                <Section title="Top games">
                  <Card>
                    {topGames.map(({ key, name, totalMin }) => (
                      <BarChartRow
                        key={key}
                        testID="top-game"
                        label={name}
                        figure={playTime(totalMin)}
                        share={totalMin / topGames[0].totalMin}
                      />
                    ))}
                  </Card>
                </Section>
              </>
            )}
          </>
        )}
      </PageScroll>
    </Page>
  );
}
