import type { ReactNode, Ref } from "react";
import { ScrollView } from "react-native";

/** One line of chips from edge to edge, which scrolls sideways when they do not fit. */
export default function ChipRow({
  label,
  children,
  ref,
}: {
  label: string;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="min-h-11 grow items-center gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
