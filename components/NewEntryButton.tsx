import Plus from "lucide-react-native/icons/plus";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function NewEntryButton() {
  const openEditor = useOpenEditor();
  return (
    <Touchable
      testID="new-entry"
      aria-label="New entry"
      onPress={() => openEditor(null)}
      className="absolute bottom-4 right-4 h-16 w-16 items-center justify-center rounded-full bg-accent"
    >
      <Icon icon={Plus} color="page" size={32} />
    </Touchable>
  );
}
