import { MotiView } from "moti";
import { useReducedMotion } from "react-native-reanimated";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import Typography from "./Typography";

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
      <Typography role="alert" aria-live="polite" variant="small" color="danger">
        {error}
      </Typography>
    </MotiView>
  );
}
