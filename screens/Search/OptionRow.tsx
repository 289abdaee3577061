import Check from "lucide-react-native/icons/check";
import Icon from "@/components/Icon";
import Touchable, { type TouchableProps } from "@/components/Touchable";
import Typography from "@/components/Typography";
import { formatCount } from "@/journal/formatCount";
import { optionLook } from "./optionLook";

interface Props extends Pick<TouchableProps, "role" | "onPress" | "testID"> {
  name: string;
  count?: number;
  checked?: boolean;
  struck?: boolean;
}

export default function OptionRow({ name, count, checked, struck, role, onPress, testID }: Props) {
  const { box, color, label } = optionLook(name, count, checked);
  return (
    <Touchable
      role={role}
      testID={testID}
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      className={`flex-row items-center gap-2 rounded-2xl border px-4 py-3 ${box}`}
    >
      <Typography color={color} className={`flex-1 text-left ${struck ? "line-through" : ""}`}>
        {name}
      </Typography>
      {checked && <Icon icon={Check} color="page" size={20} />}
      {count !== undefined && (
        <Typography variant="figure" color={color}>
          {formatCount(count)}
        </Typography>
      )}
    </Touchable>
  );
}
