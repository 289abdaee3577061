import type { ReactNode } from "react";
import { ENTRY_TYPES, STATUSES } from "@/journal/entry";
import type { GroupName } from "@/search/filter";
import type { Answered } from "../useResults";
import DurationSheet from "./DurationSheet";
import GameSheet from "./GameSheet";
import SheetChip from "./SheetChip";
import TagSheet from "./TagSheet";
import ToggleChips from "./ToggleChips";
import WhenSheet from "./WhenSheet";
import WithoutSheet from "./WithoutSheet";

/** The one control of each filter group. */
export const CONTROLS: Record<GroupName, (search: Answered | null) => ReactNode> = {
  types: (search) => <ToggleChips group="types" kind="type" options={ENTRY_TYPES} search={search} />,
  statuses: (search) => <ToggleChips group="statuses" kind="status" options={STATUSES} search={search} />,
  games: (search) => <SheetChip group="games" name="Game" sheet={GameSheet} search={search} />,
  tags: (search) => <SheetChip group="tags" name="Tags" sheet={TagSheet} search={search} />,
  when: (search) => <SheetChip group="when" name="When" sheet={WhenSheet} search={search} />,
  duration: (search) => <SheetChip group="duration" name="Duration" sheet={DurationSheet} search={search} />,
  without: (search) => <SheetChip group="without" name="Without" sheet={WithoutSheet} search={search} />,
};
