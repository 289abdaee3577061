import { randomUUID } from "expo-crypto";
import { z } from "zod";
import type { StorageBackend, StoredKey } from "@/types/storage";
import { EMPTY, parseJson, STORED_KEYS } from "./formats";

const VERSION = 1;

/** What a key's own name holds: a small value itself, or the name of the index of its parts. */
const headSchema = z.union([
  z.object({ index: z.string(), revision: z.string().optional() }),
  z.object({ value: z.json() }),
]);
type Head = z.infer<typeof headSchema>;
const versionSchema = z.object({ version: z.int().min(1) });

/** New heads for several keys. Storing this one text commits them all; it then outranks the keys' own heads. */
export const PENDING = "pending";
const pendingSchema = z.partialRecord(z.enum(STORED_KEYS), z.string().nullable());

export function headText(head: Head | { value: unknown }): string {
  return JSON.stringify({ version: VERSION, ...head });
}

/** A head's `revision` changes whenever a part is overwritten. Until then, a part that was read once is known. */
export function newRevision(): string {
  return randomUUID().slice(0, 8);
}

/** A key keeps this head until its last part is gone, so that parts without a head always mean damage. */
export function emptyHead(key: StoredKey): string {
  return headText({ value: EMPTY[key] });
}

/** The head of the entries while a Clear is under way. It is shorter than any that it replaces, so it needs no room. */
export const CLEARING = JSON.stringify({ version: VERSION, value: [], clearing: 1 });

const versionOf = (text: string | null): number | undefined => versionSchema.safeParse(parseJson(text)).data?.version;

export function isFromNewerApp(text: string | null): boolean {
  return (versionOf(text) ?? VERSION) > VERSION;
}

/** The head in a text, whatever version it claims to be. */
export function headShape(text: string | null): Head | undefined {
  return headSchema.safeParse(parseJson(text)).data;
}

export function parseHead(text: string | null): Head | undefined {
  return versionOf(text) === VERSION ? headShape(text) : undefined;
}

/** The heads that a `pending` text holds, or undefined when it is damaged. */
export function parsePending(text: string | null): Partial<Record<StoredKey, string>> | undefined {
  const heads = text === null ? {} : pendingSchema.safeParse(parseJson(text)).data;
  return (
    heads &&
    Object.fromEntries(STORED_KEYS.flatMap((key) => (key in heads ? [[key, heads[key] ?? emptyHead(key)]] : [])))
  );
}

/** The heads that are in force, in the order of `STORED_KEYS`. */
export async function readHeads(backend: StorageBackend): Promise<(string | null)[]> {
  const [pending, ...own] = await backend.getMany([PENDING, ...STORED_KEYS]);
  // A damaged `pending` may have held newer entries, so it counts as their damaged head.
  const heads = parsePending(pending) ?? { entries: pending ?? undefined };
  return STORED_KEYS.map((key, at) =>
    own.includes(CLEARING) && key !== "settings" ? emptyHead(key) : (heads[key] ?? own[at]),
  );
}
