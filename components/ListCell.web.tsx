import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from "react";
import { View, type ViewProps } from "react-native";

const indexOf = new WeakMap<Element, number>();

/** Moves as few cells as it can, and never the focused one, which would lose the focus. */
function putInOrder(list: Element): void {
  const cells = [...list.children].sort((a, b) => (indexOf.get(a) ?? 0) - (indexOf.get(b) ?? 0));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused < 0 ? cells.length >> 1 : focused;
  for (let at = fixed + 1; at < cells.length; at++) {
    if (cells[at].compareDocumentPosition(cells[at - 1]) !== Node.DOCUMENT_POSITION_PRECEDING)
      cells[at - 1].after(cells[at]);
  }
  for (let at = fixed - 1; at >= 0; at--) {
    if (cells[at].compareDocumentPosition(cells[at + 1]) !== Node.DOCUMENT_POSITION_FOLLOWING)
      cells[at + 1].before(cells[at]);
  }
}

/** FlashList recycles cells out of order, while Tab and screen readers follow the order in the page. */
export default function ListCell({
  index,
  ref,
  onLayout,
  ...props
}: ViewProps & { index: number; ref?: Ref<HTMLElement | null> }) {
  const cell = useRef<View & HTMLElement>(null);
  useImperativeHandle<HTMLElement | null, HTMLElement | null>(ref, () => cell.current, []);
  useLayoutEffect(() => {
    const element = cell.current;
    if (!element) return;
    indexOf.set(element, index);
    // After the other cells of this render have noted theirs.
    queueMicrotask(() => element.parentElement && putInOrder(element.parentElement));
  }, [index]);
  // A browser reports a layout late, and FlashList throws on one for a row that has gone since.
  const isStillThere = (): boolean => cell.current !== null && indexOf.get(cell.current) === index;
  return <View ref={cell} onLayout={(event) => isStillThere() && onLayout?.(event)} {...props} />;
}
