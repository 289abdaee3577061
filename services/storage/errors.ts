import { SAVE_FAILED } from "@/utils/text";

/** Why the journal did not open, in words for the player. */
export class LoadError extends Error {
  constructor(
    message: string,
    /** Whether the rest of the journal might open without the text that is in the way. */
    readonly skippable = false,
  ) {
    super(message);
  }
}

/** The journal would be larger than its own backup may be. */
export class JournalTooLargeError extends Error {}

/** `outcome` says what became of the player's change. */
export function explainSaveFailure(error: unknown, outcome: string): { title: string; detail: string } {
  return error instanceof JournalTooLargeError
    ? { title: "A journal holds up to 100 MB", detail: `${outcome} Delete some entries and try again.` }
    : { title: SAVE_FAILED, detail: `${outcome} Delete some entries or free some space, and try again.` };
}
