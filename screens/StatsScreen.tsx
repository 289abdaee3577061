import { Text, View } from "react-native";
import Bar from "@/components/Bar";
import Card from "@/components/Card";
import EntryRow from "@/components/EntryRow";
import Figure from "@/components/Figure";
import FirstEntryPrompt from "@/components/FirstEntryPrompt";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import Section from "@/components/Section";
import { useEntries } from "@/hooks/useOnScreen";
import { ENTRY_TYPES } from "@/journal/entry";
import { formatCount } from "@/journal/formatCount";
import { gamesOf, shownName } from "@/journal/games";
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
                <Figure testID="total-entries" value={overall.total} label="Total entries" />
              </View>
              {types.map(({ id, label, tally }) => (
                <Figure key={id} testID={`total-${id}`} value={tally.total} label={label} />
              ))}
            </View>
            <Section title="Completion rate">
              <Card>
                {[{ id: "overall", label: "Overall", tally: overall }, ...types].map(({ id, label, tally }) => {
                  const percent = completionPercent(tally);
                  return (
                    <Bar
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
                <Text className="text-center text-base font-semibold text-dim">
                  Log a played session with a duration to see your longest sessions and top games.
                </Text>
              </Card>
            ) : (
              <>
                <Section title="Longest sessions">
                  {longestSessions.map((entry) => (
                    <EntryRow key={entry.id} entry={entry} game={shownName(gamesOf(entries), entry.game)} dated />
                  ))}
                </Section>
                <Section title="Top games">
                  <Card>
                    {topGames.map(({ key, name, totalMin }) => (
                      <Bar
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
