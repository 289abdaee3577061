import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import { formatCount } from "@/journal/formatCount";
import { optionLook } from "../optionLook";

const KINDS = {
  period: "flex-row justify-between gap-2 px-3",
  year: "w-full flex-row justify-between px-3",
  month: "w-[14%] justify-center",
};

interface Props {
  onPress: () => void;
  name: string;
  spokenName?: string;
  count: number;
  checked: boolean;
  kind: keyof typeof KINDS;
}

/** A period, year or month, in a wrapping grid. */
export default function OptionCell({ name, spokenName = name, count, checked, kind, onPress }: Props) {
  const { box, color, label } = optionLook(spokenName, count, checked);
  return (
    <Touchable
      role={kind === "period" ? "radio" : "checkbox"}
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      className={`grow items-center rounded-2xl border ${box} ${KINDS[kind]}`}
    >
      <Typography variant={kind === "year" ? "heading" : "small"} color={color}>
        {name}
      </Typography>
      <Typography variant="smallFigure" color={color}>
        {formatCount(count)}
      </Typography>
    </Touchable>
  );
}
