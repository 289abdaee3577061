import { useState } from "react";
import { View } from "react-native";
import ActionButton from "@/components/ActionButton";
import BarChartRow from "@/components/BarChartRow";
import Card from "@/components/Card";
import Notice from "@/components/Notice";
import Typography from "@/components/Typography";
import { useExport } from "@/hooks/useExport";
import { useSettleDraft } from "@/hooks/useOpenEditor";
import { importBackup, type Progress } from "./importBackup";
import type { OutcomeProps } from "./useOutcome";

export default function BackupSection({ outcome, report }: OutcomeProps) {
  const { exporting, exportBackup } = useExport();
  const settleDraft = useSettleDraft();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [importing, setImporting] = useState(false);

  async function runImport(): Promise<void> {
    report(null);
    setImporting(true);
    const result = await importBackup(setProgress, settleDraft);
    report(result && { from: "import", ...result });
    setProgress(null);
    setImporting(false);
  }

  // Messages come above the buttons, where the player is already looking.
  return (
    <Card>
      <Typography variant="small" color="dim">
        Your journal is on this device only. Export it to keep a copy or to move to a new phone.
      </Typography>
      {progress && (
        <BarChartRow
          testID="import-progress"
          label={progress.step}
          figure={`${progress.percent}%`}
          share={progress.percent / 100}
        />
      )}
      {outcome?.from === "import" && <Notice testID="import-result" {...outcome} />}
      <View className="flex-row gap-2">
        <ActionButton
          testID="export-backup"
          label="Export"
          className="flex-1"
          disabled={exporting || progress !== null}
          onPress={exportBackup}
        />
        <ActionButton
          testID="import-backup"
          label="Import"
          tone="quiet"
          className="flex-1"
          disabled={importing}
          onPress={runImport}
        />
      </View>
    </Card>
  );
}
