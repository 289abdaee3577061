import Plus from "lucide-react-native/icons/plus";
import { useMemo } from "react";
import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import { useStored } from "@/hooks/useStored";
import type { EntryForm } from "@/journal/form";
import { splitTags, tagsByUse } from "@/journal/tags";
import { searchNames } from "@/search/names";

const MOST = 6;

/** The player's own tags that fit the one being typed. */
export default function TagSuggestions({ form, onPick }: { form: EntryForm; onPick: (tag: string) => void }) {
  const { game, tags, tagText } = form;
  const entries = useStored((state) => state.entries);
  const known = useMemo(() => tagsByUse(entries, game).map((name) => ({ name })), [entries, game]);
  const typed = splitTags(tagText).at(-1);
  const offered = typed ? searchNames(known, typed).filter(({ name }) => !tags.includes(name)) : [];
  if (offered.length === 0) return null;
  return (
    <ChipRow label="Your tags">
      {offered.slice(0, MOST).map(({ name }) => (
        <Chip key={name} text={name} icon={Plus} onPress={() => onPick(name)} />
      ))}
    </ChipRow>
  );
}
