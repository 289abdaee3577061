import { z } from "zod";
import type { StorageBackend } from "@/types/storage";
import { parseJson } from "./formats";

/** In UTF-16 units: at most 192 KB of UTF-8, against the 2 MB that Android can read back. */
const PART_LENGTH = 64_000;

/** A stretch of a list as it is stored. */
export interface Part {
  name: string;
  items: unknown[];
  bytes: number;
}

const indexSchema = z
  .array(z.tuple([z.string(), z.number()]))
  .refine((rows) => new Set(rows.map(([name]) => name)).size === rows.length);

/** The name and size of each part, in order. */
export function parseIndex(text: string | null | undefined): [name: string, bytes: number][] | undefined {
  return indexSchema.safeParse(parseJson(text)).data;
}

export function indexText(parts: Part[]): string {
  return JSON.stringify(parts.map(({ name, bytes }) => [name, bytes]));
}

/** Each item has a line of its own, so those around a damaged one can still be read. */
export function partText(lines: string[]): string {
  return `[${lines.join(",\n")}]`;
}

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

export async function namesUnder(backend: StorageBackend, ...folders: string[]): Promise<string[]> {
  return (await backend.names()).filter((name) => folders.some((folder) => name.startsWith(`${folder}/`)));
}

/** Cuts a long text into items that fit in a part even when every character needs escaping. */
export function slicesOf(text: string): string[] {
  const length = PART_LENGTH / 4;
  return Array.from({ length: Math.ceil(text.length / length) }, (_, at) => text.slice(at * length, (at + 1) * length));
}

/** Lays a list out in parts. A stretch that `stored` already holds is passed on without being written again. */
export function* layOut(list: unknown[], stored: Part[]): Generator<Part | { items: unknown[]; text: string }> {
  const byFirstItem = new Map(stored.map((part) => [part.items[0], part]));
  let lines: string[] = [];
  let length = 0;
  let at = 0;
  const close = (): { items: unknown[]; text: string } => {
    const part = { items: list.slice(at - lines.length, at), text: partText(lines) };
    lines = [];
    length = 0;
    return part;
  };

  while (at < list.length) {
    const part = byFirstItem.get(list[at]);
    // A part that has room for the items just before it takes them in, so that small parts do not pile up.
    if (
      part &&
      (length === 0 || length + part.bytes > PART_LENGTH) &&
      part.items.every((item, i) => item === list[at + i])
    ) {
      if (length > 0) yield close();
      yield part;
      at += part.items.length;
      continue;
    }
    const line = JSON.stringify(list[at]);
    if (length > 0 && length + line.length > PART_LENGTH) yield close();
    lines.push(line);
    length += line.length;
    at++;
  }
  if (length > 0) yield close();
}
