import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import ActionButton from "./ActionButton";
import EmptyState from "./EmptyState";

export default function FirstEntryPrompt({ title = "No entries yet — log your first session" }: { title?: string }) {
  const openEditor = useOpenEditor();
  return (
    <EmptyState icon={Gamepad2} title={title}>
      <ActionButton label="Log a session" onPress={() => openEditor(null)} />
    </EmptyState>
  );
}
