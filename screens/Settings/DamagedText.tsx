import { useEffect, useState } from "react";
import ActionButton from "@/components/ActionButton";
import Card from "@/components/Card";
import Typography from "@/components/Typography";
import { shareFile } from "@/hooks/useExport";
import { readDamagedTexts } from "@/hooks/useStored";

const FILE_NAME = "gaming-session-log-damaged.json";

/** Shows only while the device keeps stored text that could not be read in full. */
export default function DamagedText() {
  const [texts, setTexts] = useState<[name: string, text: string][]>([]);
  useEffect(() => void readDamagedTexts().then(setTexts, () => undefined), []);
  if (texts.length === 0) return null;
  return (
    <Card>
      <Typography variant="small" color="dim">
        Damaged text was set aside on this device. Save it to a file to look through it in a text editor.
      </Typography>
      <ActionButton
        label="Save damaged text"
        tone="quiet"
        onPress={() => shareFile(FILE_NAME, [JSON.stringify(Object.fromEntries(texts), null, 2)])}
      />
    </Card>
  );
}
