/** The native modules behind expo-notifications, as their TypeScript types describe them. */
export const centre = {
  reset: () =>
    Object.assign(centre, {
      permission: "undetermined",
      answer: "granted",
      pending: [],
      channels: [],
      channelsWhenAsked: null,
    }),

  getPermissionsAsync: async () => ({
    status: centre.permission === "provisional" ? "undetermined" : centre.permission,
    granted: centre.permission === "granted",
    ...(centre.permission === "provisional" && { ios: { status: 3 } }),
  }),
  async requestPermissionsAsync() {
    centre.channelsWhenAsked = [...centre.channels];
    centre.permission = centre.answer;
    return centre.getPermissionsAsync();
  },
  setNotificationChannelAsync: async (id) => void centre.channels.push(id),
  scheduleNotificationAsync: async (id, content, trigger) => void centre.pending.push({ content, trigger }),
  cancelAllScheduledNotificationsAsync: async () => void (centre.pending = []),
};
