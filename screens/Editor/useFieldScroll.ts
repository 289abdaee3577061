import { useRef, useState, type RefObject } from "react";
import type { ScrollView, View } from "react-native";
import type { FormField } from "@/journal/form";

const MARGIN = 16;
/** How much of a tall field stays in view above its error. */
const ABOVE_ERROR = 200;

interface FieldScroll {
  scrollRef: RefObject<ScrollView | null>;
  fieldRef: (name: FormField) => (view: View | null) => void;
  scrollToField: (name: FormField) => void;
  scrollToError: (name: FormField) => void;
}

export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<ScrollView>(null);
  const [fields] = useState(() => new Map<FormField, View | null>());
  const scrollTo = (name: FormField, mostHeight: number): void =>
    fields.get(name)?.measure((_x, y, _width, height) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, y - MARGIN + Math.max(0, height - mostHeight)) });
    });
  return {
    scrollRef,
    fieldRef: (name) => (view) => void fields.set(name, view),
    scrollToField: (name) => scrollTo(name, Infinity),
    scrollToError: (name) => scrollTo(name, ABOVE_ERROR),
  };
}
