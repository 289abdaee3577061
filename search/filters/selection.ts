import { z } from "zod";

/** The games or tags that an entry must have, and those that it must not. */
export const selectionSchema = z.object({ include: z.array(z.string()), exclude: z.array(z.string()) });
export type Selection = z.infer<typeof selectionSchema>;
export type Side = keyof Selection;

export const INCLUDED = 1;
export const EXCLUDED = 2;

export function selectionKeys({ include, exclude }: Selection, keyOf = (name: string): string => name): string[] {
  return [...include.map((name) => `+${keyOf(name)}`), ...exclude.map((name) => `-${keyOf(name)}`)];
}

/** For each id, INCLUDED, EXCLUDED or zero. A name that the journal does not have has no id. */
export function sidesById(
  { include, exclude }: Selection,
  size: number,
  idOf: (name: string) => number | undefined,
): Uint8Array {
  const sides = new Uint8Array(size + 1);
  for (const name of include) sides[idOf(name) ?? size] = INCLUDED;
  for (const name of exclude) sides[idOf(name) ?? size] = EXCLUDED;
  return sides;
}

/** Puts a name on one side, and so off the other. */
export function withName<Value extends Selection>(value: Value, side: Side, name: string): Value {
  const rest = withoutName(value, name);
  return { ...rest, [side]: [...rest[side], name] };
}

export function withoutName<Value extends Selection>(value: Value, name: string): Value {
  const isOther = (other: string): boolean => other !== name;
  return { ...value, include: value.include.filter(isOther), exclude: value.exclude.filter(isOther) };
}
