import * as v from 'valibot';

import type { KeyValueStorage } from '@/lib/services/types';

import type { Collection } from './collections';

const FORMAT_VERSION = 1;
/** Android accepts a value over about 2 MiB but can never read it back. */
export const MAX_VALUE_BYTES = 1_800_000;

/** `invalidRecords` failed validation. They are hidden from the app and written back unchanged. */
export type CollectionContent<Item> = { records: Item[]; invalidRecords: unknown[] };

export type StorageErrorReason = 'readFailed' | 'corrupt' | 'newerVersion' | 'tooLarge';

export class StorageError extends Error {
  constructor(
    readonly reason: StorageErrorReason,
    readonly collection: Collection<unknown>,
    options?: ErrorOptions,
  ) {
    super(`Storage key ${collection.key} failed with reason ${reason}`, options);
  }
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.minValue(1)), data: v.optional(v.unknown()) }),
);

export async function readCollection<Item>(
  storage: KeyValueStorage,
  collection: Collection<Item>,
): Promise<CollectionContent<Item>> {
  const text = await storage.getItem(collection.key).catch((cause: unknown) => {
    throw new StorageError('readFailed', collection, { cause });
  });
  const content: CollectionContent<Item> = { records: [], invalidRecords: [] };
  if (text === null) return content;

  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) throw new StorageError('corrupt', collection);
  const { version, data } = envelope.output;
  if (version > FORMAT_VERSION) throw new StorageError('newerVersion', collection);
  if (!Array.isArray(data)) throw new StorageError('corrupt', collection);

  for (const record of data) {
    const result = v.safeParse(collection.schema, record);
    if (result.success) content.records.push(result.output);
    else content.invalidRecords.push(record);
  }
  return content;
}

/** Refuses a write that grows the value past `MAX_VALUE_BYTES`; one that shrinks it always runs. */
export async function writeCollection<Item>(
  storage: KeyValueStorage,
  collection: Collection<Item>,
  content: CollectionContent<Item>,
  previousContent: CollectionContent<Item>,
): Promise<void> {
  const text = serializeContent(content);
  if (exceedsSizeLimit(text) && countBytes(text) > countBytes(serializeContent(previousContent))) {
    throw new StorageError('tooLarge', collection);
  }
  await storage.setItem(collection.key, text);
}

/** Moves a corrupt value to a key of its own, so that the collection can start empty without loss. */
export async function quarantineCollection(
  storage: KeyValueStorage,
  collection: Collection<unknown>,
  now: Date,
): Promise<void> {
  const text = await storage.getItem(collection.key);
  if (text === null) return;
  await storage.setItem(`${collection.key}.quarantine.${now.toISOString()}`, text);
  await storage.removeItem(collection.key);
}

function serializeContent({ records, invalidRecords }: CollectionContent<unknown>): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: [...records, ...invalidRecords] });
}

function exceedsSizeLimit(text: string): boolean {
  // A UTF-16 unit takes at most three bytes, so most values need no encoding to be measured.
  return text.length * 3 > MAX_VALUE_BYTES && countBytes(text) > MAX_VALUE_BYTES;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
