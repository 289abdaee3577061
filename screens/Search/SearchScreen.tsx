import { Text, View } from "react-native";
import FirstEntryPrompt from "@/components/FirstEntryPrompt";
import Page from "@/components/Page";
import PageScroll from "@/components/PageScroll";
import Touch from "@/components/Touch";
import { noteUsed } from "@/hooks/useRecents";
import { changeFilter, commitKeyword, useSearch } from "@/hooks/useSearch";
import { ENTRY_TYPES, STATUSES } from "@/journal/entry";
import { isEmptyFilter, NO_FILTER } from "@/search/filter";
import { resultsOf, searchText } from "@/search/search";
import CountChips from "./CountChips";
import KeywordField from "./KeywordField";
import RecentFilters from "./RecentFilters";
import ResultList from "./ResultList";
import SheetFilters from "./SheetFilters";
import SortButton from "./SortButton";
import Summary from "./Summary";
import { useResults, type Answered } from "./useResults";

function submit(search: Answered | null): void {
  commitKeyword();
  const { filter } = useSearch.getState();
  if (!search?.index.corpus) return;
  const { index, today } = search;
  noteUsed(filter, resultsOf(index, searchText(index, filter.keyword), filter, "best", today).count > 0);
}

export default function SearchScreen() {
  const search = useResults();
  const results = search?.results ?? null;
  const filter = useSearch((state) => state.filter);
  const sort = useSearch((state) => state.sort);
  const unfiltered = isEmptyFilter(filter);

  return (
    <Page
      title="Search"
      left={<SortButton sort={sort} hasKeyword={filter.keyword.trim() !== ""} />}
      right={
        !unfiltered && (
          <Touch aria-label="Reset search" onPress={() => changeFilter(NO_FILTER)} className="justify-center px-2">
            <Text className="text-sm font-bold text-accent">Reset</Text>
          </Touch>
        )
      }
    >
      <View className="gap-1.5 px-4 pt-2">
        <KeywordField onSubmit={() => submit(search)} />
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
        <SheetFilters search={search} />
        <Summary results={results} />
      </View>
      {search &&
        (unfiltered && search.results.count === 0 ? (
          <PageScroll>
            <FirstEntryPrompt />
          </PageScroll>
        ) : (
          <ResultList search={search} />
        ))}
    </Page>
  );
}
