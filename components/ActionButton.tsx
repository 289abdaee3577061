import Touchable, { type TouchableProps } from "./Touchable";
import Typography from "./Typography";

const TONES = {
  main: { box: "bg-accent", color: "page" },
  danger: { box: "bg-danger", color: "page" },
  quiet: { box: "bg-white/10", color: "text" },
} as const;

interface Props extends TouchableProps {
  label: string;
  tone?: keyof typeof TONES;
}

export default function ActionButton({ label, tone = "main", className = "", ...props }: Props) {
  const { box, color } = TONES[tone];
  return (
    <Touchable
      className={`justify-center rounded-2xl px-4 py-2 ${box} ${props.disabled ? "opacity-50" : ""} ${className}`}
      {...props}
    >
      <Typography variant="large" color={color} className="text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
