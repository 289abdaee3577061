import { useEffect } from "react";
import { View } from "react-native";
import { useLastTap } from "@/hooks/useLastTap";

const DOUBLE_TAP_MS = 400;
/** How far the second tap of a double tap strays from the first. */
const SLOP = 28;

/**
 * Covers the spot of the last tap for a moment, so that a second tap there cannot reach what the first uncovered.
 * Each window needs its own, as its last child.
 */
export default function DoubleTapShield() {
  const point = useLastTap((state) => state.point);
  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => useLastTap.setState({ point: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [point]);
  if (!point) return null;
  return (
    <View
      testID="double-tap-shield"
      collapsable={false}
      className="absolute web:select-none"
      style={{ left: point.x - SLOP, top: point.y - SLOP, width: 2 * SLOP, height: 2 * SLOP }}
    />
  );
}
