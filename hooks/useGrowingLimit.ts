import { useState } from "react";

const FIRST = 60;

/**
 * How many rows to hand a list, growing as its end comes near. FlashList lays out every row that it is
 * given, so this keeps a long journal as quick to open as a short one. A new `resetKey` starts over.
 */
export function useGrowingLimit(total: number, resetKey?: unknown): { limit: number; grow: () => void } {
  const [grown, setGrown] = useState({ limit: FIRST, resetKey });
  if (grown.resetKey !== resetKey) setGrown({ limit: FIRST, resetKey });
  const { limit } = grown;
  return { limit, grow: () => limit < total && setGrown({ limit: limit * 4, resetKey }) };
}
