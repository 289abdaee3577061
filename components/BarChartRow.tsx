import { View } from "react-native";
import Typography from "./Typography";

interface Props {
  label: string;
  figure: string;
  /** Said beside the figure, more quietly. */
  detail?: string;
  /** From 0 to 1. */
  share: number;
  testID?: string;
}

export default function BarChartRow({ label, figure, detail, share, testID }: Props) {
  return (
    <View accessible testID={testID} className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-end gap-x-2">
        <Typography className="shrink grow text-left">{label}</Typography>
        {detail !== undefined && (
          <Typography variant="small" color="dim">
            {detail}
          </Typography>
        )}
        <Typography variant="figure">{figure}</Typography>
      </View>
      <View className="h-3 overflow-hidden rounded-full bg-white/10">
        <View className="h-full rounded-full bg-accent" style={{ width: `${100 * share}%` }} />
      </View>
    </View>
  );
}
