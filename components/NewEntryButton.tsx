import Plus from "lucide-react-native/icons/plus";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import Glyph from "./Glyph";
import Touch from "./Touch";

export default function NewEntryButton() {
  const openEditor = useOpenEditor();
  return (
    <Touch
      testID="new-entry"
      aria-label="New entry"
      onPress={() => openEditor(null)}
      className="absolute bottom-4 right-4 h-16 w-16 items-center justify-center rounded-full bg-accent"
    >
      <Glyph icon={Plus} color="page" size={32} />
    </Touch>
  );
}
