import { MotiView } from "moti";
import { Text } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const SHAKE = { translateX: [8, -8, 4, 0] };

export default function FieldError({ error, shake }: { error: string; shake: boolean }) {
  const still = useReducedMotion();
  useAnnouncement(error);
  return (
    <MotiView
      from={{ translateX: 0 }}
      animate={shake && !still ? SHAKE : { translateX: 0 }}
      transition={{ type: "timing", duration: 60 }}
    >
      <Text role="alert" aria-live="polite" className="text-sm font-bold text-danger">
        {error}
      </Text>
    </MotiView>
  );
}
