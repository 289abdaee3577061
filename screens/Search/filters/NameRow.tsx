import { View } from "react-native";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import type { Side } from "@/search/filters/selection";
import { optionLook } from "../optionLook";
import OptionRow from "../OptionRow";

interface Props {
  name: string;
  count: number;
  side?: Side;
  onToggle: (side: Side, name: string) => void;
}

export default function NameRow({ name, count, side, onToggle }: Props) {
  const excluded = side === "exclude";
  const { box, color } = optionLook(name, undefined, excluded, { color: "dim", solid: "bg-danger" });
  return (
    <View className="flex-row gap-2 pb-2">
      <View className="flex-1">
        <OptionRow
          testID={`option-${name}`}
          role="checkbox"
          name={name}
          count={count}
          checked={side === "include"}
          struck={excluded}
          onPress={() => onToggle("include", name)}
        />
      </View>
      <Touchable
        testID={`exclude-${name}`}
        role="checkbox"
        aria-checked={excluded}
        aria-label={`Exclude ${name}`}
        onPress={() => onToggle("exclude", name)}
        className={`justify-center rounded-2xl border px-3 ${box}`}
      >
        <Typography variant="small" color={color}>
          Not
        </Typography>
      </Touchable>
    </View>
  );
}
