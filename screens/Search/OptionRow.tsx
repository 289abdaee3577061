import Check from "lucide-react-native/icons/check";
import { Text } from "react-native";
import Glyph from "@/components/Glyph";
import Touch, { type TouchProps } from "@/components/Touch";
import { formatCount } from "@/journal/formatCount";
import { optionLook } from "./optionLook";

interface Props extends Pick<TouchProps, "role" | "onPress" | "testID"> {
  name: string;
  count?: number;
  checked?: boolean;
  struck?: boolean;
}

export default function OptionRow({ name, count, checked, struck, role, onPress, testID }: Props) {
  const { box, text, label } = optionLook(name, count, checked);
  return (
    <Touch
      role={role}
      testID={testID}
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      className={`flex-row items-center gap-2 rounded-2xl border px-4 py-3 ${box}`}
    >
      <Text className={`flex-1 text-left text-base font-bold ${text} ${struck ? "line-through" : ""}`}>{name}</Text>
      {checked && <Glyph icon={Check} color="page" size={20} />}
      {count !== undefined && <Text className={`font-display text-base ${text}`}>{formatCount(count)}</Text>}
    </Touch>
  );
}
