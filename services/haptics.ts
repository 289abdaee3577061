import * as Haptics from "expo-haptics";

// A phone without a motor rejects these, which is no reason to fail a tap.
const ignore = (): void => undefined;

export const haptics = {
  tick: (): void => void Haptics.selectionAsync().catch(ignore),
  outcome: (kind: "Success" | "Warning" | "Error"): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType[kind]).catch(ignore),
};
