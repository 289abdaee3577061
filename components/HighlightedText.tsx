import { Text } from "react-native";
import type { Run } from "@/search/present/highlight";

/** Text with its matches highlighted, and the `current` one set apart. It goes inside a Text, whose style it takes. */
export default function HighlightedText({ runs, current }: { runs: Run[]; current?: number }) {
  return runs.map(({ text, match }, at) =>
    match === undefined ? (
      text
    ) : (
      <Text
        key={at}
        testID="match"
        className={`rounded text-black ${match === current ? "bg-gold underline" : "bg-accent"}`}
      >
        {text}
      </Text>
    ),
  );
}
