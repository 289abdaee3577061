import { View } from "react-native";
import FirstEntryPrompt from "@/components/FirstEntryPrompt";
import { isEmptyFilter } from "@/search/filter";
import { useAnsweredSearch } from "../SearchProvider";
import NoMatches from "./NoMatches";
import SortButton from "./SortButton";
import Summary from "./Summary";

export default function ResultsHeader() {
  const search = useAnsweredSearch();
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Summary results={search?.results ?? null} />
        {search?.results.count !== 0 && <SortButton />}
      </View>
      {search?.results.count === 0 &&
        (isEmptyFilter(search.filter) ? <FirstEntryPrompt /> : <NoMatches search={search} />)}
    </>
  );
}
