import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import { startSearch, useSearch } from "@/hooks/useSearch";
import { isEmptyFilter } from "@/search/filter";

/** Shows only when there is something to reset. */
export default function ResetButton({ className = "" }: { className?: string }) {
  const isNeeded = useSearch(({ filter, sort }) => !isEmptyFilter(filter) || sort !== "best");
  if (!isNeeded) return null;
  return (
    <Touchable aria-label="Reset search" onPress={() => startSearch()} className={`justify-center px-2 ${className}`}>
      <Typography variant="small" color="accent">
        Reset
      </Typography>
    </Touchable>
  );
}
