import { View } from "react-native";
import Typography from "@/components/Typography";
import { useSearch } from "@/hooks/useSearch";
import { activeGroups, groupLabel } from "@/search/filter";

/** Names the filters that are on, since the folded row shows only some at a time. */
export default function ActiveFilters() {
  const filter = useSearch((state) => state.filter);
  const groups = activeGroups(filter);
  return (
    <View testID="active-filters" className="flex-row flex-wrap gap-x-2.5 px-5">
      {groups.map((name) => (
        <Typography
          key={name}
          numberOfLines={1}
          variant="caption"
          color="accent"
          className={groups.length > 1 ? "max-w-[48%]" : "max-w-full"}
        >
          {groupLabel(filter, name)}
        </Typography>
      ))}
    </View>
  );
}
