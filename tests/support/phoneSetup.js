// Stands in for the native side only. Everything above it, the libraries' own checks included, is real.
import { readFileSync } from "node:fs";
import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

jest.mock("react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings", () => ({
  installUIRuntimeBindings() {},
}));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("expo-localization", () => ({ getCalendars: jest.fn(() => [{}]) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-notifications/build/NotificationScheduler", () => require("./notificationCentre").centre);
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => require("./notificationCentre").centre);
jest.mock("expo-notifications/build/NotificationChannelManager", () => require("./notificationCentre").centre);

jest.mock("expo-notifications/build/NotificationsHandlerModule", () => ({ addListener: () => ({ remove() {} }) }));

for (const unused of ["NotificationChannelGroupManager", "TopicSubscriptionModule"])
  jest.doMock(`expo-notifications/build/${unused}`, () => ({}));
for (const dialog of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({
    __esModule: true,
    default: { open: jest.fn() },
  }));
}

const css = readFileSync(`build/styles.${Platform.OS}.css`, "utf8");

// Libraries warn about themselves as they load. Only a warning during a test fails it.
jest.spyOn(console, "warn").mockImplementation(() => {});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  jest.spyOn(console, "debug").mockImplementation(() => {});
  jest.spyOn(console, "error").mockClear();
  console.warn.mockClear();
  // NativeWind logs when a class that arrives late makes it remount a component.
  jest.spyOn(console, "log").mockClear();
});

afterEach(() => expect([console.error, console.warn, console.log].flatMap(({ mock }) => mock.calls)).toEqual([]));
