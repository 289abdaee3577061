import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { useContext, useState, type ComponentType } from "react";
import { Keyboard, Text, View } from "react-native";
import Glyph from "@/components/Glyph";
import IconButton from "@/components/IconButton";
import Touch from "@/components/Touch";
import { changeFilter, commitKeyword, useSearch } from "@/hooks/useSearch";
import { groupLabel, NO_FILTER, type GroupName } from "@/search/filter";
import type { Answered } from "../useResults";
import type { SheetProps } from "./FilterSheet";
import { FoldedContext } from "./folded";

interface Props {
  group: GroupName;
  name: string;
  sheet: ComponentType<SheetProps>;
  search: Answered | null;
}

/** Opens a group's sheet. Once the group is on, it shows the choice and a ×. */
export default function SheetChip({ group, name, sheet: GroupSheet, search }: Props) {
  const choice = useSearch((state) => groupLabel(state.filter, group));
  const folded = useContext(FoldedContext);
  const [open, setOpen] = useState(false);
  const active = choice !== "";
  const show = (): void => {
    Keyboard.dismiss();
    commitKeyword();
    setOpen(true);
  };

  return (
    <View className={`flex-row items-center ${folded ? "max-w-64" : "max-w-full"} ${active ? "" : "grow"}`}>
      {active && <View className="absolute inset-x-0 inset-y-1 rounded-[18px] bg-accent" />}
      <Touch
        testID={`filter-${name.toLowerCase()}`}
        aria-label={active ? `${name}: ${choice}` : name}
        onPress={show}
        className={`shrink flex-row items-center py-1 ${active ? "pl-3" : "pl-1"}`}
      >
        <Text
          numberOfLines={folded ? 1 : 2}
          className={`shrink text-[13px] font-bold ${active ? "text-black" : "text-white"}`}
        >
          {choice || name}
        </Text>
        {!active && <Glyph icon={ChevronDown} color="dim" size={14} />}
      </Touch>
      {active && (
        <IconButton
          icon={X}
          color="page"
          size={16}
          label={`Remove ${name.toLowerCase()} filter`}
          onPress={() => changeFilter({ [group]: NO_FILTER[group] })}
        />
      )}
      {open && search && <GroupSheet search={search} onClose={() => setOpen(false)} />}
    </View>
  );
}
