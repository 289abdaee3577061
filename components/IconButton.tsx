import type { ComponentProps } from "react";
import Glyph from "./Glyph";
import Touch from "./Touch";

interface Props extends ComponentProps<typeof Glyph> {
  label: string;
  onPress: () => void;
  repeatable?: boolean;
  testID?: string;
}

export default function IconButton({ label, onPress, repeatable, testID, ...glyph }: Props) {
  return (
    <Touch
      aria-label={label}
      onPress={onPress}
      repeatable={repeatable}
      testID={testID}
      className="items-center justify-center rounded-full"
    >
      <Glyph {...glyph} />
    </Touch>
  );
}
