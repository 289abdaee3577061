import type { ReactNode } from "react";
import { ENTRY_TYPES, STATUSES } from "@/journal/entry";
import type { GroupName } from "@/search/filter";
import DurationSheet from "./DurationSheet";
import GameSheet from "./GameSheet";
import SheetChip from "./SheetChip";
import TagSheet from "./TagSheet";
import ToggleChips from "./ToggleChips";
import WhenSheet from "./WhenSheet";
import WithoutSheet from "./WithoutSheet";

/** The one control of each filter group. */
export const CONTROLS: Record<GroupName, ReactNode> = {
  types: <ToggleChips group="types" kind="type" options={ENTRY_TYPES} />,
  statuses: <ToggleChips group="statuses" kind="status" options={STATUSES} />,
  games: <SheetChip group="games" name="Game" sheet={GameSheet} />,
  tags: <SheetChip group="tags" name="Tags" sheet={TagSheet} />,
  when: <SheetChip group="when" name="When" sheet={WhenSheet} />,
  duration: <SheetChip group="duration" name="Duration" sheet={DurationSheet} />,
  without: <SheetChip group="without" name="Without" sheet={WithoutSheet} />,
};
