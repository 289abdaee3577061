import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { FallbackProps } from "react-error-boundary";
import ActionButton from "@/components/ActionButton";
import EmptyState from "@/components/EmptyState";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import { useExport } from "@/hooks/useExport";

/** Shown in place of the app after a render error. */
export default function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { exporting, exportBackup } = useExport();
  return (
    <Page title="Journal">
      <PageScroll>
        <EmptyState
          icon={CircleAlert}
          title="Something went wrong"
          message="Your journal is safe. You can export a copy before you try again."
        >
          <ActionButton label="Try again" onPress={() => resetErrorBoundary()} />
          <ActionButton label="Export backup" tone="quiet" disabled={exporting} onPress={exportBackup} />
        </EmptyState>
      </PageScroll>
    </Page>
  );
}
