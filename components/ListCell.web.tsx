import debounce from "lodash.debounce";
import { useEffectEvent, useLayoutEffect, type CSSProperties, type ReactNode, type RefObject } from "react";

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

const waiting = new Set<Element>();

function putWaitingInOrder(): void {
  waiting.forEach(putInOrder);
  waiting.clear();
}

const onceScrollingRests = debounce(putWaitingInOrder, 120);

/** Moving a cell lays it out anew, so that waits while the list scrolls, unless it is at its top or has the focus. */
function putInOrderSoon(list: Element, index: number): void {
  waiting.add(list);
  // After the other cells of this render have noted their indexes.
  if (index === 0 || list.contains(document.activeElement)) queueMicrotask(putWaitingInOrder);
  else onceScrollingRests();
}

interface Props {
  index: number;
  ref: RefObject<HTMLDivElement | null>;
  style: CSSProperties;
  onLayout: (event: { nativeEvent: { layout: { width: number; height: number } } }) => void;
  children: ReactNode;
}

/** FlashList recycles cells out of order, while Tab and screen readers follow the order in the page. */
export default function ListCell({ index, ref, style, onLayout, children }: Props) {
  useLayoutEffect(() => {
    if (!ref.current?.parentElement) return;
    indexOf.set(ref.current, index);
    putInOrderSoon(ref.current.parentElement, index);
  }, [index, ref]);

  // A View would report its size on a timer, by when the row may be gone, and FlashList throws on that.
  const report = useEffectEvent((layout: DOMRectReadOnly) => onLayout({ nativeEvent: { layout } }));
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => report(contentRect));
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);

  return (
    <div ref={ref} style={style} className="flex [contain:layout_style]">
      {children}
    </div>
  );
}
