import { useContext } from "react";
import { View } from "react-native";
import { LOOKS } from "@/components/entryLooks";
import Touchable from "@/components/Touchable";
import TypeIcon from "@/components/TypeIcon";
import Typography from "@/components/Typography";
import { ENTRY_TYPES, type EntryType, type Status } from "@/journal/entry";
import { formatCount } from "@/journal/formatCount";
import { capitalized } from "@/utils/text";
import { optionLook } from "../optionLook";
import { FoldedContext } from "./folded";

export type Option = EntryType | Status;

interface Props {
  option: Option;
  checked: boolean;
  count?: number;
  onToggle: (option: Option) => void;
  testID: string;
}

/** A type or status, as rows show it. Its count rides on its edge, so a new count changes no width. */
export default function ToggleChip({ option, checked, count, onToggle, testID }: Props) {
  const { color, solid } = LOOKS[option];
  const folded = useContext(FoldedContext);
  const type = ENTRY_TYPES.find((other) => other === option);
  const look = optionLook(capitalized(option), count, checked, { color, solid });
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={look.label}
      testID={testID}
      onPress={() => onToggle(option)}
      className={`justify-end pb-[3px] pt-[7px] ${folded ? "" : "grow"}`}
    >
      <View
        className={`min-h-[34px] flex-row items-center justify-center gap-1 rounded-full border px-1.5 ${look.box}`}
      >
        {type && <TypeIcon type={type} color={look.color} size={16} />}
        <Typography variant="chip" color={look.color}>
          {capitalized(option)}
        </Typography>
      </View>
      {count !== undefined && (
        <Typography
          maxFontSizeMultiplier={1.2}
          variant="smallFigure"
          color={count === 0 ? "faint" : color}
          className="absolute -top-px right-2.5 overflow-hidden rounded-full bg-black px-1"
        >
          {formatCount(count)}
        </Typography>
      )}
    </Touchable>
  );
}
