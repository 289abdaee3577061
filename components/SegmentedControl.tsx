import { View } from "react-native";
import Touchable from "./Touchable";
import Typography from "./Typography";

interface Props<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option;
  nameOf: (option: Option) => string;
  onChange: (option: Option) => void;
  /** The prefix of the options' test ids: tags gives tags-all. */
  testID?: string;
}

export default function SegmentedControl<Option extends string>({
  label,
  options,
  value,
  nameOf,
  onChange,
  testID,
}: Props<Option>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-white/10">
      {options.map((option) => (
        <Touchable
          key={option}
          testID={testID && `${testID}-${option}`}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`flex-1 items-center justify-center rounded-2xl px-1 ${option === value ? "bg-accent" : ""}`}
        >
          <Typography numberOfLines={1} adjustsFontSizeToFit color={option === value ? "page" : "text"}>
            {nameOf(option)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}
