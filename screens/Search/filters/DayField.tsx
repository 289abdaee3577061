import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import DateTimeField from "@/components/DateTimeField";
import IconButton from "@/components/IconButton";
import Typography from "@/components/Typography";

interface Props {
  label: "From" | "To";
  value: Date | null;
  onChange: (value: Date | null) => void;
}

/** One end of a range of days, which may be left open. */
export default function DayField({ label, value, onChange }: Props) {
  const clear = (): void => onChange(null);
  return (
    <View className="flex-row items-center gap-2">
      <Typography color="dim" className="min-w-14">
        {label}
      </Typography>
      <View className="flex-1">
        <DateTimeField label={label} mode="date" value={value} onChange={onChange} onClear={clear} />
      </View>
      {value !== null && (
        <IconButton icon={X} size={20} label={label === "From" ? "No first day" : "No last day"} onPress={clear} />
      )}
    </View>
  );
}
