import type { ReactNode, Ref } from "react";
import { ScrollView } from "react-native";

interface Props {
  label: string;
  /** Shares its line with something to its right, and so does not reach that edge. */
  inset?: boolean;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** One line of chips from edge to edge, which scrolls sideways when they do not fit. */
export default function ChipRow({ label, inset = false, children, ref }: Props) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={inset ? "-ml-4 flex-1" : "-mx-4 shrink-0 grow-0"}
      contentContainerClassName="min-h-11 grow items-center gap-1 px-4"
    >
      {children}
    </ScrollView>
  );
}
