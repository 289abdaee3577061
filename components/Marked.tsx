import { Text } from "react-native";
import type { Run } from "@/search/highlight";

/** Text with its matches highlighted. It goes inside a Text, whose style it takes. */
export default function Marked({ runs }: { runs: Run[] }) {
  return runs.map(({ text, match }, at) =>
    match ? (
      <Text key={at} testID="match" className="rounded bg-accent text-black">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
