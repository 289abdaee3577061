import { Text } from "react-native";
import Touch, { type TouchProps } from "./Touch";

const TONES = {
  main: { box: "bg-accent", text: "text-black" },
  danger: { box: "bg-danger", text: "text-black" },
  quiet: { box: "bg-white/10", text: "text-white" },
};

interface Props extends TouchProps {
  label: string;
  tone?: keyof typeof TONES;
}

export default function ActionButton({ label, tone = "main", className = "", ...props }: Props) {
  const { box, text } = TONES[tone];
  return (
    <Touch
      className={`justify-center rounded-2xl px-4 py-2 ${box} ${props.disabled ? "opacity-50" : ""} ${className}`}
      {...props}
    >
      <Text className={`text-center text-lg font-bold ${text}`}>{label}</Text>
    </Touch>
  );
}
