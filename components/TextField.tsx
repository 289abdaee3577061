import type { Ref, RefObject } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { usePalette } from "@/hooks/useSettings";

interface Props extends TextInputProps {
  label: string;
  invalid?: boolean;
  /** 44 pt tall in place of 48. */
  compact?: boolean;
  /** The input that Return moves on to. */
  next?: RefObject<TextInput | null>;
  ref?: Ref<TextInput>;
}

/** Keeps the keyboard up on Return. A browser knows only the older `blurOnSubmit`. */
const MOVE_ON = { enterKeyHint: "next", submitBehavior: "submit", blurOnSubmit: false } as const;

export default function TextField({ label, invalid = false, compact = false, next, className = "", ...props }: Props) {
  const palette = usePalette();
  // A placeholder is set in the field's own font, and must not pass for a value.
  const font = props.value === "" ? "font-normal italic" : props.multiline ? "font-normal" : "font-semibold";
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={palette.dim}
      // Android paints a selection solid behind the white text, while iOS tints it, and its cursor, with this colour.
      selectionColor={Platform.OS === "android" ? palette.selection : palette.accent}
      cursorColor={palette.accent}
      selectionHandleColor={palette.accent}
      className={`min-w-0 rounded-2xl border-2 bg-white/10 px-4 text-[17px] text-white web:outline-none ${compact ? "min-h-11 py-1" : "min-h-12 py-2"} ${font} ${invalid ? "border-danger" : "border-transparent focus:border-accent"} ${className}`}
      {...(next && { ...MOVE_ON, onSubmitEditing: () => next.current?.focus() })}
      {...props}
    />
  );
}
