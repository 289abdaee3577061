import { create } from "zustand";
import { haptics } from "@/services/haptics";
import { explainSaveFailure } from "@/services/storage/errors";

interface Choice<Id extends string> {
  id: Id;
  label: string;
  destructive?: boolean;
  testID?: string;
}

interface Question<Id extends string = string> {
  title: string;
  message: string;
  /** At most two, which with the way out is all that Android's dialog holds. */
  choices: Choice<Id>[];
  /** The label of the way out, which changes nothing. */
  dismiss: string;
}

interface OpenQuestion extends Question {
  answer: (id: string | null) => void;
}

/** The dialogs that are waiting. The first one shows. */
export const useQuestion = create<{ open: OpenQuestion[] }>(() => ({ open: [] }));

/** Resolves with the chosen id, or null when the dialog is dismissed. */
export function ask<Id extends string>(question: Question<Id>): Promise<Id | null> {
  const isOpen = useQuestion.getState().open.some(({ title }) => title === question.title);
  // A double tap asks twice, and one dialog is enough.
  if (isOpen) return Promise.resolve(null);
  return new Promise((resolve) => {
    const asked: OpenQuestion = {
      ...question,
      answer(id) {
        useQuestion.setState(({ open }) => ({ open: open.filter((other) => other !== asked) }));
        resolve(id as Id | null);
      },
    };
    useQuestion.setState(({ open }) => ({ open: [...open, asked] }));
  });
}

export function tell(title: string, message: string): void {
  void ask({ title, message, choices: [], dismiss: "OK" });
}

export function reportSaveFailure(error: unknown): void {
  const { title, detail } = explainSaveFailure(error, "Nothing was changed.");
  haptics.outcome("Error");
  tell(title, detail);
}
