import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { useContext, useState, type ComponentType } from "react";
import { Keyboard, View } from "react-native";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import { changeFilter, commitKeyword, useSearch } from "@/hooks/useSearch";
import { groupLabel, NO_FILTER, type GroupName } from "@/search/filter";
import { useAnsweredSearch } from "../SearchProvider";
import type { SheetProps } from "./FilterSheet";
import { FoldedContext } from "./folded";

interface Props {
  group: GroupName;
  name: string;
  sheet: ComponentType<SheetProps>;
}

/** Apart from the chip, which need not render again for each new answer. */
function OpenSheet({ sheet: GroupSheet, onClose }: Pick<Props, "sheet"> & Pick<SheetProps, "onClose">) {
  const search = useAnsweredSearch();
  return search && <GroupSheet search={search} onClose={onClose} />;
}

/** Opens a group's sheet. Once the group is on, it shows the choice and a ×. */
export default function SheetChip({ group, name, sheet }: Props) {
  const choice = useSearch((state) => groupLabel(state.filter, group));
  const [open, setOpen] = useState(false);
  const active = choice !== "";
  const folded = useContext(FoldedContext);
  const keepsToOneLine = folded && active;
  const show = (): void => {
    Keyboard.dismiss();
    commitKeyword();
    setOpen(true);
  };

  return (
    <View className={`flex-row items-center ${folded ? "max-w-64" : active ? "max-w-full" : "grow"}`}>
      {active && <View className="absolute inset-x-0 inset-y-1 rounded-[18px] bg-accent" />}
      <Touchable
        testID={`filter-${name.toLowerCase()}`}
        aria-label={active ? `${name}: ${choice}` : name}
        onPress={show}
        className={`shrink flex-row items-center py-1 ${active ? "pl-3" : "pl-1"}`}
      >
        <Typography
          numberOfLines={keepsToOneLine ? 1 : 2}
          variant="chip"
          color={active ? "page" : "text"}
          className="shrink"
        >
          {choice || name}
        </Typography>
        {!active && <Icon icon={ChevronDown} color="dim" size={14} />}
      </Touchable>
      {active && (
        <IconButton
          icon={X}
          color="page"
          size={16}
          label={`Remove ${name.toLowerCase()} filter`}
          onPress={() => changeFilter({ [group]: NO_FILTER[group] })}
        />
      )}
      {open && <OpenSheet sheet={sheet} onClose={() => setOpen(false)} />}
    </View>
  );
}
