import type { Scheduler } from "@/types/services";

export const scheduler: Scheduler = {
  available: false,
  requestPermission: async () => false,
  hasPermission: async () => false,
  schedule: async () => undefined,
};
