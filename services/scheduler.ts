import * as Notifications from "expo-notifications";
import { hourAndMinute, type ReminderDay } from "@/journal/reminders";
import type { Scheduler } from "@/types/services";

const CHANNEL = "reminders";
const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;

// Without a handler, a reminder that comes due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it will ask or show anything. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Daily reminder",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function allows({ granted, ios }: Notifications.NotificationPermissionsStatus): boolean {
  return granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

function triggerFor(time: string, day: ReminderDay): Notifications.SchedulableNotificationTriggerInput {
  if (day.repeat === "never") return { type: DATE, channelId: CHANNEL, date: day.at };
  const at = { channelId: CHANNEL, ...hourAndMinute(time) };
  // The library counts weekdays from 1 for Sunday.
  return day.repeat === "daily" ? { type: DAILY, ...at } : { type: WEEKLY, weekday: day.weekday + 1, ...at };
}

export const scheduler: Scheduler = {
  available: true,

  async requestPermission() {
    await createChannel();
    return allows(await Notifications.requestPermissionsAsync());
  },

  hasPermission: async () => allows(await Notifications.getPermissionsAsync()),

  async schedule(time, days) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (days.length > 0) await createChannel();
    for (const day of days) {
      await Notifications.scheduleNotificationAsync({
        content: { title: "Log today's play?" },
        trigger: triggerFor(time, day),
      });
    }
  },
};
