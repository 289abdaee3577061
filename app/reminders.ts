import { AppState } from "react-native";
import { useClock } from "@/hooks/useClock";
import { showAlert } from "@/hooks/useDialogs";
import { changeSettings } from "@/hooks/useSettings";
import { useStored } from "@/hooks/useStored";
import { planReminders } from "@/journal/reminders";
import { scheduler } from "@/services/scheduler";
import { createQueue } from "@/utils/queue";
import { ALLOW_NOTIFICATIONS } from "@/utils/text";

const oneAtATime = createQueue();
let scheduled: string | null = null;

async function rebuild(): Promise<void> {
  if (useStored.getState().settings.notifications && !(await scheduler.hasPermission())) {
    await changeSettings({ notifications: false });
    showAlert("Reminders are off", `Notifications are no longer allowed. ${ALLOW_NOTIFICATIONS}`);
  }
  const { entries, settings } = useStored.getState();
  const days = settings.notifications ? planReminders(entries, settings.reminderTime, Date.now()) : [];
  const plan = JSON.stringify([settings.reminderTime, days]);
  if (plan === scheduled) return;
  scheduled = null;
  await scheduler.schedule(settings.reminderTime, days);
  scheduled = plan;
}

function requestRebuild(): void {
  oneAtATime(rebuild).catch(() => {
    if (useStored.getState().settings.notifications)
      showAlert("Couldn't set the reminder", "The app will try again when you next open it.");
  });
}

/** Keeps the phone's pending reminders in step with the settings and the sessions. */
export function runReminders(): () => void {
  // The system may have dropped its alarms, or the zone may have changed, while the app was away.
  const rebuildAnyway = (): void => {
    scheduled = null;
    requestRebuild();
  };
  rebuildAnyway();
  const onReturn = AppState.addEventListener("change", (state) => state === "active" && rebuildAnyway());
  const stops = [
    useStored.subscribe(
      (state, before) => (state.entries !== before.entries || state.settings !== before.settings) && requestRebuild(),
    ),
    useClock.subscribe((clock, before) => clock.today !== before.today && requestRebuild()),
    () => onReturn.remove(),
  ];
  return () => stops.forEach((stop) => stop());
}
