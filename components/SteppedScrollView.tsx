import { useEffect, useRef } from "react";
import { ScrollView, type NativeScrollEvent, type NativeSyntheticEvent, type ScrollViewProps } from "react-native";

/** Less than a scrolled list draws beyond either edge of the screen, so that no gap shows within a step. */
const STEP = 140;
const REST_MS = 300;

interface Props extends ScrollViewProps {
  onEveryScroll?: ScrollViewProps["onScroll"];
}

/**
 * Calls `onScroll` once per step and once at rest, since FlashList renders twice for nearly every event that it gets.
 * `scrollEventThrottle` would drop the last event on phones, and fall behind in a fling.
 */
export default function SteppedScrollView({ onScroll, onEveryScroll, ...props }: Props) {
  const reported = useRef(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const report = (event: NativeSyntheticEvent<NativeScrollEvent>): void => {
    reported.current = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  };
  const scroll = (event: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const { nativeEvent } = event;
    clearTimeout(timer.current);
    onEveryScroll?.(event);
    if (Math.abs(nativeEvent.contentOffset.y - reported.current) >= STEP) report(event);
    // An event may be emptied after its handler. On phones `nativeEvent` is a getter, which a spread leaves out.
    else timer.current = setTimeout(() => report({ ...event, nativeEvent }), REST_MS);
  };
  return <ScrollView {...props} scrollEventThrottle={1} onScroll={scroll} />;
}
