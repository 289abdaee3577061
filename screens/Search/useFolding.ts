import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { Keyboard, type BlurEvent, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { useSearch } from "@/hooks/useSearch";

/** How far down the results must be scrolled before the filters fold. */
const SLACK = 24;

export interface Folding {
  unfold: () => void;
  onFocus: () => void;
  onBlur: (event?: BlurEvent) => void;
  /** Returns whether the player scrolled further down. */
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => boolean;
  onDrag: (dragging: boolean) => void;
  /** The list is about to go back to its top by itself, which must move no filter. */
  onNewResults: () => void;
}

/** Whether the filters are folded into one row, as they are while the player types or scrolls. */
export function useFolding(): [folded: boolean, Folding] {
  const navigation = useNavigation();
  const [folded, setFolded] = useState(false);
  const last = useRef({ typing: false, dragging: false, offset: 0 });

  const onBlur = (event?: BlurEvent): void => {
    last.current.typing = false;
    // In a browser a press takes the focus before it ends, and what is being pressed must stay where it is.
    const isPress = event !== undefined && "relatedTarget" in event && event.relatedTarget !== null;
    if (!isPress && !last.current.dragging && last.current.offset <= SLACK) setFolded(false);
  };

  useEffect(() => {
    // Typing needs the room once a keyboard is up or, without one, once it has results.
    const foldIfTyping = (): void => void (last.current.typing && setFolded(true));
    const listeners = [
      Keyboard.addListener("keyboardDidShow", foldIfTyping),
      // Android's back button hides the keyboard and leaves the field its focus.
      Keyboard.addListener("keyboardDidHide", () => last.current.typing && Keyboard.dismiss()),
    ];
    const stops = [
      ...listeners.map((listener) => () => listener.remove()),
      useSearch.subscribe((now, before) => now.filter.keyword !== before.filter.keyword && foldIfTyping()),
      navigation.addListener("blur", () => last.current.offset <= SLACK && setFolded(false)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  const folding: Folding = {
    unfold() {
      Keyboard.dismiss();
      setFolded(false);
    },
    onFocus() {
      last.current.typing = true;
      if (Keyboard.isVisible()) setFolded(true);
    },
    onBlur,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const { offset: before, typing } = last.current;
      const offset = Math.max(0, contentOffset.y);
      last.current.offset = offset;
      const isDown = offset > before && offset > SLACK;
      // A list that fits once the filters are folded jumps to its top, and that must not unfold them again.
      const canScroll = contentSize.height > layoutMeasurement.height + 1;
      if (isDown) setFolded(true);
      else if (offset === 0 && before > 0 && canScroll && !typing) setFolded(false);
      return isDown;
    },
    onDrag: (dragging) => void (last.current.dragging = dragging),
    onNewResults: () => void (last.current.offset = 0),
  };
  return [folded, folding];
}
