import type { ComponentProps } from "react";
import Sheet from "@/components/Sheet";
import { showDialog } from "@/hooks/useDialogs";
import { changeFilter } from "@/hooks/useSearch";
import { applyFilter } from "@/search/applyFilter";
import { NO_FILTER, type GroupName, type GroupValues } from "@/search/filter";
import { canAnswer } from "@/search/search";
import { entryCount } from "@/utils/text";
import type { AnsweredSearch } from "../SearchProvider";

export interface SheetProps {
  search: AnsweredSearch;
  onClose: () => void;
}

interface Props<Name extends GroupName>
  extends SheetProps, Pick<ComponentProps<typeof Sheet>, "title" | "tall" | "onShow" | "children"> {
  group: Name;
  /** What has been chosen so far. */
  value: GroupValues[Name];
  /** Why what was typed cannot be used. */
  error?: string;
}

/** Applies the choice, or asks before dropping what has an `error`. */
export async function finishSheet(patch: Partial<GroupValues>, onClose: () => void, error?: string): Promise<void> {
  if (error === undefined) changeFilter(patch);
  else {
    const choices = [{ id: "discard", label: "Discard", destructive: true }];
    if (!(await showDialog({ title: "Discard what you typed?", message: error, choices, dismiss: "Keep editing" })))
      return;
  }
  onClose();
}

/** The frame of a group's sheet. It counts what the choice would find, and applies it on closing, as one step. */
export default function FilterSheet<Name extends GroupName>({
  search,
  group,
  value,
  error,
  onClose,
  ...sheet
}: Props<Name>) {
  const { results, scope } = search;
  const patch = { [group]: value };
  const filter = { ...NO_FILTER, ...patch };
  const isCounted = error === undefined && canAnswer(scope.index, filter);
  return (
    <Sheet
      {...sheet}
      detail={isCounted ? entryCount(applyFilter(results.eligibleFor(group), filter, scope).docs.length) : "–"}
      onClose={() => finishSheet(patch, onClose, error)}
    />
  );
}
