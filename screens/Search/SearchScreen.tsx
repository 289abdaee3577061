import { Text, View } from "react-native";
import Page from "@/components/Page";
import Touch from "@/components/Touch";
import { commitKeyword, startSearch, useSearch } from "@/hooks/useSearch";
import { isEmptyFilter } from "@/search/filter";
import FilterPanel from "./filters/FilterPanel";
import KeywordField from "./KeywordField";
import { useRecording } from "./recents/useRecording";
import ResultList from "./results/ResultList";
import { useFolding } from "./useFolding";
import { useResults } from "./useResults";

export default function SearchScreen() {
  const search = useResults();
  const recordUse = useRecording(search);
  const [folded, folding] = useFolding();
  const canReset = useSearch(({ filter, sort }) => !isEmptyFilter(filter) || sort !== "best");

  const submit = (): void => {
    commitKeyword();
    recordUse();
  };
  const reset = canReset && (
    <Touch aria-label="Reset search" onPress={() => startSearch()} className="justify-center px-2">
      <Text className="text-sm font-bold text-accent">Reset</Text>
    </Touch>
  );

  return (
    <Page title="Search" headerHidden={folded} right={reset}>
      <View className={`flex-row items-start px-4 ${folded ? "pt-1" : "pt-2"}`}>
        <KeywordField onSubmit={submit} onFocus={folding.onFocus} onBlur={folding.onBlur} />
        {folded && <View className="-mr-2">{reset}</View>}
      </View>
      <FilterPanel search={search} folded={folded} onUnfold={folding.unfold} />
      <View className="min-h-28 flex-1">
        <ResultList search={search} folding={folding} onScrollDown={recordUse} />
      </View>
    </Page>
  );
}
