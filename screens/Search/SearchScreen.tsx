import { View } from "react-native";
import Page from "@/components/Page";
import FilterPanel from "./filters/FilterPanel";
import KeywordField from "./KeywordField";
import RecentsRecorder from "./recents/RecentsRecorder";
import ResetButton from "./ResetButton";
import ResultList from "./results/ResultList";
import SearchProvider from "./SearchProvider";
import { useFolding } from "./useFolding";

export default function SearchScreen() {
  const [folded, folding] = useFolding();
  return (
    <SearchProvider>
      <Page title="Search" headerHidden={folded} right={<ResetButton />}>
        <View className={`flex-row items-start px-4 ${folded ? "pt-1" : "pt-2"}`}>
          <KeywordField onFocus={folding.onFocus} onBlur={folding.onBlur} />
          {folded && <ResetButton className="-mr-2" />}
        </View>
        <FilterPanel folded={folded} onUnfold={folding.unfold} />
        <View className="min-h-28 flex-1">
          <ResultList folded={folded} folding={folding} />
        </View>
      </Page>
      <RecentsRecorder />
    </SearchProvider>
  );
}
