import ActionButton from "@/components/ActionButton";
import Notice from "@/components/Notice";
import { useClock } from "@/hooks/useClock";
import { longDate } from "@/utils/text";

export default function RestoredNotice({ occurredAt, onStartFresh }: { occurredAt: string; onStartFresh: () => void }) {
  const today = useClock((clock) => clock.today);
  return (
    <Notice
      tone="info"
      title="Draft restored"
      detail={occurredAt ? `It is dated ${longDate(occurredAt, today)}.` : undefined}
    >
      <ActionButton label="Start fresh" tone="quiet" className="mt-1" onPress={onStartFresh} />
    </Notice>
  );
}
