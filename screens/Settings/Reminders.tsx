import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { useState } from "react";
import { Linking, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import DateTimeField from "@/components/DateTimeField";
import Notice from "@/components/Notice";
import Typography from "@/components/Typography";
import { changeSettings, useSettings } from "@/hooks/useSettings";
import { hourAndMinute } from "@/journal/reminders";
import { scheduler } from "@/services/scheduler";
import { ALLOW_NOTIFICATIONS } from "@/utils/text";
import SwitchRow from "./SwitchRow";
import type { OutcomeProps } from "./useOutcome";

const REFUSAL = scheduler.available
  ? { title: "Notifications aren't allowed", detail: ALLOW_NOTIFICATIONS }
  : {
      title: "Reminders need the phone app",
      detail: "A browser can't remind you. On your phone, allow notifications for this app in system settings.",
    };

export default function Reminders({ outcome, report }: OutcomeProps) {
  const { notifications, reminderTime } = useSettings();
  const [asking, setAsking] = useState(false);
  const { hour, minute } = hourAndMinute(reminderTime);

  async function turn(on: boolean): Promise<void> {
    setAsking(on);
    const allowed = on && (await scheduler.requestPermission().catch(() => false));
    await changeSettings({ notifications: allowed });
    report(on && !allowed ? { from: "reminders", tone: "info", ...REFUSAL } : null);
    setAsking(false);
  }

  return (
    <>
      <SwitchRow
        label="Notifications"
        detail="A daily reminder, skipped once you've logged a session."
        value={notifications || asking}
        onChange={turn}
      />
      {outcome?.from === "reminders" && (
        <Notice {...outcome}>
          {scheduler.available && (
            <ActionButton
              label="Open system settings"
              tone="quiet"
              className="mt-2"
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Typography>Reminder time</Typography>
        <View>
          {/* Any day without a clock change would do. */}
          <DateTimeField
            label="Reminder time"
            mode="time"
            value={new Date(2001, 0, 15, hour, minute)}
            onChange={(time) => isValid(time) && changeSettings({ reminderTime: format(time, "HH:mm") })}
          />
        </View>
      </View>
    </>
  );
}
