import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { usePalette } from "@/hooks/useSettings";

interface Props extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export default function TextBox({ label, invalid = false, className = "", ...props }: Props) {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={palette.dim}
      selectionColor={palette.accent}
      className={`min-h-12 min-w-0 rounded-2xl border-2 bg-white/10 px-4 py-2 text-[17px] font-semibold text-white web:outline-none ${invalid ? "border-danger" : "border-transparent focus:border-accent"} ${className}`}
      {...props}
    />
  );
}
