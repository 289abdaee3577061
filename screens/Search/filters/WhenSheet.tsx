import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { View } from "react-native";
import RowList from "@/components/RowList";
import { dayRange, monthRange, yearsOf, type DayRange } from "@/search/filters/dayRange";
import { PERIODS, when, type When } from "@/search/filters/when";
import DayField from "./DayField";
import FilterSheet, { finishSheet, type SheetProps } from "./FilterSheet";
import OptionCell from "./OptionCell";
import YearGrid from "./YearGrid";

/** Invalid while only part of a day is typed. */
type Ends = Record<keyof DayRange, Date | null>;

function endsOf(value: When): Ends {
  const { from = null, to = null } = (typeof value === "object" && value) || {};
  return { from: from === null ? null : parseISO(from), to: to === null ? null : parseISO(to) };
}

const isoDay = (day: Date | null): string | null => (day && isValid(day) ? format(day, "yyyy-MM-dd") : null);

export default function WhenSheet({ search, onClose }: SheetProps) {
  const { filter, results, scope } = search;
  const [value, setValue] = useState(filter.when);
  const [ends, setEnds] = useState(endsOf(value));
  /** The month from which a tap on another makes a run. */
  const [anchor, setAnchor] = useState<string | null>(null);
  const countOf = when.count(value, results.eligibleFor("when"), scope);
  const error = [ends.from, ends.to].some((day) => day && !isValid(day))
    ? "A day is only partly filled in."
    : undefined;

  const choose = (range: DayRange | null, month: string | null = null): void => {
    setValue(range);
    setEnds(endsOf(range));
    setAnchor(month);
  };
  const chooseMonth = (month: string): void =>
    anchor === null ? choose(monthRange(month), month) : choose(anchor === month ? null : monthRange(anchor, month));
  const changeEnds = (next: Ends): void => {
    setValue(dayRange(isoDay(next.from), isoDay(next.to)));
    setEnds(next);
    setAnchor(null);
  };

  const header = (
    <View className="gap-2 pb-2">
      <View role="radiogroup" aria-label="Period" className="flex-row flex-wrap gap-1.5">
        {PERIODS.map((period) => (
          <OptionCell
            key={period}
            kind="period"
            name={when.labels(period)[0]}
            count={countOf(period)}
            checked={value === period}
            onPress={() => finishSheet({ when: value === period ? null : period }, onClose)}
          />
        ))}
      </View>
      <DayField label="From" value={ends.from} onChange={(from) => changeEnds({ ...ends, from })} />
      <DayField label="To" value={ends.to} onChange={(to) => changeEnds({ ...ends, to })} />
    </View>
  );

  return (
    <FilterSheet tall title="When" group="when" value={value} error={error} search={search} onClose={onClose}>
      <RowList
        data={yearsOf(scope.index.entries)}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <YearGrid
            year={item}
            chosen={typeof value === "object" ? value : null}
            countOf={countOf}
            onYear={choose}
            onMonth={chooseMonth}
          />
        )}
      />
    </FilterSheet>
  );
}
