import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import ActionButton from "@/components/ActionButton";
import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import { loadStored, useStored } from "@/hooks/useStored";
import { counted } from "@/utils/text";

export default function LoadFailedScreen() {
  const failure = useStored((state) => state.failure);
  const [trying, setTrying] = useState(false);
  const [retries, setRetries] = useState(0);
  const canSkip = retries > 0 && failure?.skippable;

  async function tryAgain(skipUnreadable: boolean): Promise<void> {
    setTrying(true);
    await loadStored({ skipUnreadable });
    setRetries(retries + 1);
    setTrying(false);
  }

  return (
    <Page title="Journal">
      <PageScroll>
        <EmptyState
          icon={CircleAlert}
          title="Couldn't open your journal"
          message={`${failure?.message} Nothing was changed.`}
        >
          {retries > 0 && (
            <Notice
              tone="info"
              title={`Tried ${counted(retries, "more time")}, without luck`}
              detail={canSkip ? "You can open the rest. What can't be read is left untouched." : undefined}
            />
          )}
          <ActionButton label={trying ? "Trying…" : "Retry"} disabled={trying} onPress={() => tryAgain(false)} />
          {canSkip && (
            <ActionButton label="Open the rest" tone="quiet" disabled={trying} onPress={() => tryAgain(true)} />
          )}
        </EmptyState>
      </PageScroll>
    </Page>
  );
}
