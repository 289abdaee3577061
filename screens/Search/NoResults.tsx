import { Text, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import PageScroll from "@/components/PageScroll";
import { useCatalog } from "@/hooks/useCatalog";
import { changeFilter } from "@/hooks/useSearch";
import { NO_FILTER } from "@/search/filter";
import { waysOut } from "@/search/waysOut";
import { wayOutLabel } from "./labels";
import OptionRow from "./OptionRow";
import type { Query } from "./useResults";

export default function NoResults({ query: { catalog, filter, today } }: { query: Query }) {
  // Near spellings come from the lexicon, which may still be filling.
  const spellingsReady = useCatalog(({ stage }) => stage === "spellings");
  const ways = spellingsReady ? waysOut(catalog, filter, today) : [];
  return (
    <PageScroll>
      <Text className="text-center text-xl font-bold text-white">No matching entries</Text>
      <View>
        {ways.map((way) => {
          const name = wayOutLabel(way, filter);
          return <OptionRow key={name} name={name} count={way.count} onPress={() => changeFilter(way.filter)} />;
        })}
        <ActionButton label="Clear filters" onPress={() => changeFilter(NO_FILTER)} />
      </View>
    </PageScroll>
  );
}
