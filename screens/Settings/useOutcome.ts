import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { showAlert } from "@/hooks/useDialogs";

/** How something that the player did in Settings ended. It is shown beside the control that it came `from`. */
export interface Outcome {
  from: "import" | "clear" | "reminders";
  tone: "done" | "info" | "problem";
  title: string;
  detail: string;
}

export interface OutcomeProps {
  /** Only the latest is kept, since it may have undone the one before. */
  outcome: Outcome | null;
  report: (outcome: Outcome | null) => void;
}

export function useOutcome(): OutcomeProps {
  const navigation = useNavigation();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  return {
    outcome,
    report: (latest) =>
      latest && !navigation.isFocused() ? showAlert(latest.title, latest.detail) : setOutcome(latest),
  };
}
