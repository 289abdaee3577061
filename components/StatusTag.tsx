import type { Status } from "@/journal/entry";
import { capitalized } from "@/utils/text";
import { LOOKS } from "./entryLooks";
import Typography from "./Typography";

export default function StatusTag({ status }: { status: Status }) {
  const { color, tint } = LOOKS[status];
  return (
    <Typography variant="caption" color={color} className={`shrink-0 overflow-hidden rounded-full px-2 py-px ${tint}`}>
      {capitalized(status)}
    </Typography>
  );
}
