import { useNavigation } from "@react-navigation/native";
import type { Filter } from "@/search/filter";
import { startSearch } from "./useSearch";

/** Opens the Search tab on some filters, and on nothing else. */
export function useOpenSearch(): (filter: Partial<Filter>) => void {
  const navigation = useNavigation();
  return (filter) => {
    startSearch(filter);
    navigation.navigate("Tabs", { screen: "Search" }, { pop: true });
  };
}
