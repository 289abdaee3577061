import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { centre } from "../support/notificationCentre";
import { answer, lastAlert, launch, log, moveApp, stored, tap } from "../support/phone";

const isOn = () => screen.getByLabelText("Notifications").props[Platform.OS === "android" ? "on" : "value"];
const triggers = (type) => centre.pending.map(({ trigger }) => trigger).filter((trigger) => trigger.type === type);
const DAILY = [
  { content: { title: "Log today's play?" }, trigger: { type: "daily", hour: 20, minute: 0, channelId: "reminders" } },
];

async function turnOn(permission) {
  centre.answer = permission;
  await launch();
  await tap("open-settings");
  await tap("Notifications");
}

test("check 12: with permission denied, the switch returns to off and the explanation is shown", async () => {
  await turnOn("denied");
  expect(isOn()).toBe(false);
  expect(screen.getByText(/Allow notifications for this app in system settings/)).toBeVisible();
  expect(centre.pending).toEqual([]);
  await tap("Open system settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each(["granted", "provisional"])(
  "with permission %s, the daily reminder follows the switch",
  async (permission) => {
    await turnOn(permission);
    expect(isOn()).toBe(true);
    expect(centre.channelsWhenAsked).toEqual(Platform.OS === "android" ? ["reminders"] : []);
    expect(centre.pending).toEqual(DAILY);
    await tap("Notifications");
    expect(centre.pending).toEqual([]);
  },
);

test("a session at 19:00 on a Tuesday silences tonight, and deleting it brings tonight back", async () => {
  centre.permission = "granted";
  await launch({ settings: { notifications: true } });
  await log();
  expect(
    triggers("weekly")
      .map(({ weekday }) => weekday)
      .sort(),
  ).toEqual([1, 2, 4, 5, 6, 7]);
  expect(triggers("date")[0].timestamp).toBe(new Date(2026, 6, 21, 20).getTime());
  expect(centre.pending).toHaveLength(64);

  await tap("entry-row");
  await tap("Delete");
  await answer("Delete");
  expect(centre.pending).toEqual(DAILY);
});

test("permission that is withdrawn while the app is away turns the switch off, and says why", async () => {
  await turnOn("granted");
  centre.permission = "denied";
  await moveApp("active");
  expect(isOn()).toBe(false);
  expect(lastAlert()).toMatch(/^Reminders are off[^]*system settings/);
  expect(await stored("settings")).toMatchObject({ notifications: false });
  expect(centre.pending).toEqual([]);
});
