import { Pressable, Switch, View } from "react-native";
import Typography from "@/components/Typography";
import { usePalette } from "@/hooks/useSettings";
import { haptics } from "@/services/haptics";

interface Props {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch with its label, a tap on which also turns it. */
export default function SwitchRow({ label, detail, value, onChange }: Props) {
  const { accent, faint, text } = usePalette();
  const toggle = (): void => {
    haptics.tick();
    onChange(!value);
  };
  return (
    <View className="flex-row items-center gap-4">
      <Pressable accessible={false} tabIndex={-1} onPress={toggle} className="flex-1">
        <Typography>{label}</Typography>
        <Typography variant="small" color="dim">
          {detail}
        </Typography>
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={toggle}
        trackColor={{ false: faint, true: accent }}
        ios_backgroundColor={faint}
        thumbColor={text}
        // react-native-web ignores thumbColor while the switch is on, and reads this untyped prop.
        {...{ activeThumbColor: text }}
      />
    </View>
  );
}
