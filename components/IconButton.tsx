import type { ComponentProps } from "react";
import Icon from "./Icon";
import Touchable from "./Touchable";

interface Props extends ComponentProps<typeof Icon> {
  label: string;
  onPress: () => void;
  repeatable?: boolean;
  testID?: string;
}

export default function IconButton({ label, onPress, repeatable, testID, ...icon }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      repeatable={repeatable}
      testID={testID}
      className="items-center justify-center rounded-full"
    >
      <Icon {...icon} />
    </Touchable>
  );
}
