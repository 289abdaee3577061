import Funnel from "lucide-react-native/icons/funnel";
import Chip from "@/components/Chip";
import { changeFilter } from "@/hooks/useSearch";
import { suggestionsFor } from "@/search/suggestions";
import { useAnsweredSearch } from "../SearchProvider";
import PanelLine from "./PanelLine";

/** The games and tags that fit the keyword. A tap puts one in its place, as a filter. */
export default function Suggestions() {
  const search = useAnsweredSearch();
  const suggestions = search ? suggestionsFor(search.filter, search.scope) : [];
  if (suggestions.length === 0) return null;
  return (
    <PanelLine scrolls label="Suggested filters">
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.name}
          testID="suggestion"
          text={suggestion.name}
          count={suggestion.count}
          icon={Funnel}
          onPress={() => changeFilter(suggestion.filter)}
        />
      ))}
    </PanelLine>
  );
}
