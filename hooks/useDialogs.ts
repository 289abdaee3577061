import { create } from "zustand";
import { haptics } from "@/services/haptics";
import { explainSaveFailure } from "@/services/storage/errors";

interface Choice<Id extends string> {
  id: Id;
  label: string;
  destructive?: boolean;
  testID?: string;
}

interface Dialog<Id extends string = string> {
  title: string;
  message: string;
  /** At most two: Android's dialog has three buttons, and one is `dismiss`. */
  choices: Choice<Id>[];
  /** The label of the button that cancels. */
  dismiss: string;
}

interface OpenDialog extends Dialog {
  answer: (id: string | null) => void;
}

/** The dialogs that are waiting. The first one shows. */
export const useDialogs = create<{ open: OpenDialog[] }>(() => ({ open: [] }));

/** Resolves with the chosen id, or null when the dialog is dismissed. */
export function showDialog<Id extends string>(dialog: Dialog<Id>): Promise<Id | null> {
  const isOpen = useDialogs.getState().open.some(({ title }) => title === dialog.title);
  // A double tap asks twice, and one dialog is enough.
  if (isOpen) return Promise.resolve(null);
  return new Promise((resolve) => {
    const asked: OpenDialog = {
      ...dialog,
      answer(id) {
        useDialogs.setState(({ open }) => ({ open: open.filter((other) => other !== asked) }));
        resolve(id as Id | null);
      },
    };
    useDialogs.setState(({ open }) => ({ open: [...open, asked] }));
  });
}

export function showAlert(title: string, message: string): void {
  void showDialog({ title, message, choices: [], dismiss: "OK" });
}

export function reportSaveFailure(error: unknown): void {
  const { title, detail } = explainSaveFailure(error, "Nothing was changed.");
  haptics.outcome("Error");
  showAlert(title, detail);
}
