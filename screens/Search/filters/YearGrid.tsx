import { format } from "date-fns/format";
import { View } from "react-native";
import { covers, monthRange, yearRange, type DayRange } from "@/search/filters/dayRange";
import OptionCell from "./OptionCell";

const MONTHS = Array.from({ length: 12 }, (_, at) => {
  const date = new Date(2001, at);
  return { number: format(date, "MM"), name: format(date, "MMMM"), shortName: format(date, "MMM") };
});

interface Props {
  year: string;
  chosen: DayRange | null;
  countOf: (range: DayRange) => number;
  /** Gets null when the chosen year is tapped again. */
  onYear: (range: DayRange | null) => void;
  onMonth: (month: string) => void;
}

export default function YearGrid({ year, chosen, countOf, onYear, onMonth }: Props) {
  const whole = yearRange(year);
  const isChosen = covers(chosen, whole);
  return (
    <View role="group" aria-label={year} className="flex-row flex-wrap gap-0.5 py-2">
      <OptionCell
        kind="year"
        name={year}
        count={countOf(whole)}
        checked={isChosen}
        onPress={() => onYear(isChosen && covers(whole, chosen ?? whole) ? null : whole)}
      />
      {MONTHS.map(({ number, name, shortName }) => {
        const month = monthRange(`${year}-${number}`);
        return (
          <OptionCell
            key={number}
            kind="month"
            name={shortName}
            spokenName={`${name} ${year}`}
            count={countOf(month)}
            checked={covers(chosen, month)}
            onPress={() => onMonth(`${year}-${number}`)}
          />
        );
      })}
    </View>
  );
}
