import { expo } from "@/app.json";
import BackButton from "@/components/BackButton";
import Card from "@/components/Card";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import Section from "@/components/Section";
import Typography from "@/components/Typography";
import { changeSettings, useSettings } from "@/hooks/useSettings";
import BackupSection from "./BackupSection";
import ClearHistory from "./ClearHistory";
import DamagedText from "./DamagedText";
import Reminders from "./Reminders";
import SwitchRow from "./SwitchRow";
import ThemeChoice from "./ThemeChoice";
import { useOutcome } from "./useOutcome";

export default function SettingsScreen() {
  const { autoSave } = useSettings();
  const latest = useOutcome();
  return (
    <Page title="Settings" left={<BackButton />}>
      <PageScroll>
        <Section title="Theme">
          <ThemeChoice />
        </Section>
        <Section title="Logging">
          <Card>
            <SwitchRow
              label="Auto-save"
              detail="Keeps a draft while you type."
              value={autoSave}
              onChange={(on) => changeSettings({ autoSave: on })}
            />
            <Reminders {...latest} />
          </Card>
        </Section>
        <Section title="Your data">
          <BackupSection {...latest} />
          {/* A Clear deletes the damaged text too, so this looks again after one. */}
          <DamagedText key={String(latest.outcome?.from === "clear")} />
          <ClearHistory {...latest} />
        </Section>
        <Typography variant="small" color="dim" className="text-center">
          {expo.name} · Version {expo.version}
        </Typography>
      </PageScroll>
    </Page>
  );
}
