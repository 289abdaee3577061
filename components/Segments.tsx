import { Text, View } from "react-native";
import Touch from "./Touch";

interface Props<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option;
  nameOf: (option: Option) => string;
  onChange: (option: Option) => void;
  /** Each option gets this, a dash and its value. */
  testID?: string;
}

export default function Segments<Option extends string>({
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
        <Touch
          key={option}
          testID={testID && `${testID}-${option}`}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`flex-1 items-center justify-center rounded-2xl px-1 ${option === value ? "bg-accent" : ""}`}
        >
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            className={`text-base font-bold ${option === value ? "text-black" : "text-white"}`}
          >
            {nameOf(option)}
          </Text>
        </Touch>
      ))}
    </View>
  );
}
