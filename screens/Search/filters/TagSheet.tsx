import { useState } from "react";
import SegmentedControl from "@/components/SegmentedControl";
import { tagsByUse } from "@/journal/tags";
import { tags } from "@/search/filters/tags";
import FilterSheet, { type SheetProps } from "./FilterSheet";
import NamePicker from "./NamePicker";

const MODES = ["any", "all"] as const;

export default function TagSheet({ search, onClose }: SheetProps) {
  const { filter, results, scope } = search;
  const [value, setValue] = useState(filter.tags);
  return (
    <FilterSheet tall title="Tags" group="tags" value={value} search={search} onClose={onClose}>
      <NamePicker
        kind="tags"
        names={tagsByUse(scope.index.entries, "")}
        value={value}
        countOf={tags.count(value, results.eligibleFor("tags"), scope)}
        onChange={setValue}
      >
        <SegmentedControl
          testID="tags"
          label="An entry must have"
          options={MODES}
          value={value.all ? "all" : "any"}
          nameOf={(mode) => `Match ${mode}`}
          onChange={(mode) => setValue({ ...value, all: mode === "all" })}
        />
      </NamePicker>
    </FilterSheet>
  );
}
