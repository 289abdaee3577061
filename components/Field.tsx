import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import FieldError from "./FieldError";
import Typography from "./Typography";

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** How often a save has been refused. The error shakes each time this grows. */
  refusals?: number;
  ref?: Ref<View>;
  children: ReactNode;
}

export default function Field({ label, hint, error, refusals = 0, ref, children }: Props) {
  return (
    <View ref={ref} collapsable={false} className="gap-1.5">
      <View className="flex-row justify-between gap-2">
        <Typography variant="small" className="shrink">
          {label}
        </Typography>
        {hint !== undefined && (
          <Typography variant="small" color="dim" className="shrink">
            {hint}
          </Typography>
        )}
      </View>
      {children}
      {error !== undefined && <FieldError key={refusals} error={error} shake={refusals > 0} />}
    </View>
  );
}
