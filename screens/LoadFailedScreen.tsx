import CircleAlert from "lucide-react-native/icons/circle-alert";
import ActionButton from "@/components/ActionButton";
import EmptyState from "@/components/EmptyState";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import { loadStored, useStored } from "@/hooks/useStored";

export default function LoadFailedScreen() {
  const failure = useStored((state) => state.failure);
  return (
    <Page title="Journal">
      <PageScroll>
        <EmptyState icon={CircleAlert} title="Couldn't open your journal" message={`Nothing was changed. ${failure}`}>
          <ActionButton label="Retry" onPress={loadStored} />
        </EmptyState>
      </PageScroll>
    </Page>
  );
}
