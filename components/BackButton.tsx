import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import IconButton from "./IconButton";

export default function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon={ChevronLeft} size={28} label="Back" onPress={() => navigation.goBack()} />;
}
