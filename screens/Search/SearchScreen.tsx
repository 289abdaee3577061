import { Text, View } from "react-native";
import FirstEntryPrompt from "@/components/FirstEntryPrompt";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import Touch from "@/components/Touch";
import { canAnswer, useCatalog } from "@/hooks/useCatalog";
import { noteUsed } from "@/hooks/useRecents";
import { changeFilter, useSearch } from "@/hooks/useSearch";
import { ENTRY_TYPES, STATUSES } from "@/journal/entry";
import { isEmptyFilter, NO_FILTER } from "@/search/filter";
import { runSearch } from "@/search/results";
import CountChips from "./CountChips";
import KeywordField from "./KeywordField";
import NoResults from "./NoResults";
import RecentFilters from "./RecentFilters";
import ResultList from "./ResultList";
import SheetFilters from "./SheetFilters";
import SortButton from "./SortButton";
import Summary from "./Summary";
import { useResults, type Query } from "./useResults";

function submit({ catalog, today }: Query): void {
  changeFilter({});
  const { filter } = useSearch.getState();
  if (canAnswer(useCatalog.getState().stage, filter.keyword))
    noteUsed(filter, runSearch(catalog, filter, "newest", today).count > 0);
}

export default function SearchScreen() {
  const query = useResults();
  const { filter, sort, results } = query;
  const unfiltered = isEmptyFilter(filter);

  return (
    <Page
      title="Search"
      left={<SortButton sort={sort} />}
      right={
        !unfiltered && (
          <Touch aria-label="Reset search" onPress={() => changeFilter(NO_FILTER)} className="justify-center px-2">
            <Text className="text-sm font-bold text-accent">Reset</Text>
          </Touch>
        )
      }
    >
      <View className="gap-1.5 px-4 pt-2">
        <KeywordField onSubmit={() => submit(query)} />
        <RecentFilters />
        <CountChips
          group="type"
          options={ENTRY_TYPES}
          chosen={filter.types}
          countOf={results?.counts.type}
          onChange={(types) => changeFilter({ types })}
        />
        <CountChips
          group="status"
          options={STATUSES}
          chosen={filter.statuses}
          countOf={results?.counts.status}
          onChange={(statuses) => changeFilter({ statuses })}
        />
        <SheetFilters query={query} />
        <Summary results={results} />
      </View>
      {results && results.count > 0 && <ResultList query={query} results={results} />}
      {results?.count === 0 &&
        (unfiltered ? (
          <PageScroll>
            <FirstEntryPrompt />
          </PageScroll>
        ) : (
          <NoResults query={query} />
        ))}
    </Page>
  );
}
