import Funnel from "lucide-react-native/icons/funnel";
import Chip from "@/components/Chip";
import { changeFilter } from "@/hooks/useSearch";
import { suggestionsFor } from "@/search/suggestions";
import type { Answered } from "./useResults";

/** The games and tags that fit the keyword. A tap puts one in its place, as a filter. */
export default function Suggestions({ search: { index, filter, today } }: { search: Answered }) {
  return suggestionsFor(index, filter, today).map((suggestion) => (
    <Chip
      key={suggestion.name}
      testID="suggestion"
      text={suggestion.name}
      count={suggestion.count}
      icon={Funnel}
      onPress={() => changeFilter(suggestion.filter)}
    />
  ));
}
