import Touchable from "./Touchable";
import Typography from "./Typography";

interface Props {
  label: string;
  /** Null when nothing is chosen. */
  value: string | null;
  onPress: () => void;
}

/** Shows what a system picker holds, and brings that picker up. */
export default function PickerButton({ label, value, onPress }: Props) {
  const shown = value ?? "Any day";
  return (
    <Touchable
      aria-label={`${label}, ${shown}`}
      onPress={onPress}
      className="grow justify-center rounded-2xl bg-white/10 px-4 py-3"
    >
      <Typography color={value === null ? "dim" : "text"}>{shown}</Typography>
    </Touchable>
  );
}
