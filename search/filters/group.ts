import type { z } from "zod";
import type { Doc, SearchIndex } from "../indexing/searchIndex";

/** What a filter's value is read against. */
export interface Scope {
  index: SearchIndex;
  now: number;
}

/** One kind of filter. The documents that it is given come newest first. */
export interface FilterGroup<Value> {
  schema: z.ZodType<Value>;
  empty: Value;
  /** One key for each thing chosen. None means that the group is off, and equal sets mean the same filter. */
  keys(value: Value): string[];
  /** What the player reads for each thing chosen. */
  labels(value: Value): string[];
  /** Sets `bit` in `faults` at the position of each document that fails. It is not called while the group is off. */
  mark(value: Value, docs: Doc[], faults: Uint16Array, bit: number, scope: Scope): void;
}

/** A group whose options are listed, each with the number of documents that it would find. */
export interface CountedGroup<Value, Option> extends FilterGroup<Value> {
  count(value: Value, docs: Doc[], scope: Scope): (option: Option) => number;
}
