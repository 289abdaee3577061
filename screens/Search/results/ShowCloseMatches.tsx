import ActionButton from "@/components/ActionButton";
import type { Results } from "@/search/search";
import { counted } from "@/utils/text";

/** The last row of the matches. The list draws it only when it comes near, so only then are close matches looked for. */
export default function ShowCloseMatches({ results, onPress }: { results: Results; onPress: () => void }) {
  const count = results.closeMatches().length;
  if (count === 0) return null;
  const label = `Show ${counted(count, "close match", "close matches")}`;
  return <ActionButton testID="show-close-matches" tone="quiet" label={label} onPress={onPress} />;
}
