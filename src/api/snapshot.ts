import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import type {FileService} from '../services/FileService';
import {HTTP_NOT_MODIFIED} from './httpClient';

/** One cacheable GET request. */
export interface Resource<T> {
  /** Identifies the resource in the file cache. */
  key: string;
  path: string;
  params?: Record<string, string>;
  schema: z.ZodType<T>;
  /** Combines a reply with the cached data. By default the reply replaces it. */
  merge?: (cached: T, reply: T) => T;
  /** True for valid data that the server has yet to backfill. */
  isIncomplete?: (data: T) => boolean;
  /** Shrinks the cache file. `schema` validates the result of `unpack`. */
  packing?: {pack(data: T): unknown; unpack(stored: unknown): unknown};
}

export interface Snapshot<T> {
  data: T;
  etag: string | null;
  fetchedAt: number;
}

function getCacheFileName(key: string): string {
  return `${key.replace(/[^\w.-]/g, '_')}.json`;
}

/** Immer does not traverse a frozen object, and so skips thousands of candles. */
function createSnapshot<T>(snapshot: Snapshot<T>): Snapshot<T> {
  return Object.freeze(snapshot);
}

/** The cache is disposable: a missing or invalid file is a cache miss. */
export async function readCachedSnapshot<T>(
  files: FileService,
  {key, schema, packing}: Resource<T>,
): Promise<Snapshot<T> | undefined> {
  const snapshotSchema = z.object({
    data: z.preprocess(stored => packing?.unpack(stored) ?? stored, schema),
    etag: z.string().nullable(),
    fetchedAt: z.number(),
  });
  try {
    const text = await files.readFile('cache', getCacheFileName(key));
    return createSnapshot(
      snapshotSchema.parse(JSON.parse(text)) as Snapshot<T>,
    );
  } catch {
    return undefined;
  }
}

export async function writeCachedSnapshot<T>(
  files: FileService,
  {key, packing}: Resource<T>,
  snapshot: Snapshot<T>,
): Promise<void> {
  const data = packing?.pack(snapshot.data) ?? snapshot.data;
  await files
    .writeFile(
      'cache',
      getCacheFileName(key),
      JSON.stringify({...snapshot, data}),
    )
    // A failed write costs one download at the next launch.
    .catch(() => undefined);
}

/** Sends a conditional request. Rejects on any failure or invalid reply. */
export async function fetchSnapshot<T>(
  http: AxiosInstance,
  {path, params, schema, merge}: Resource<T>,
  cached?: Snapshot<T>,
): Promise<Snapshot<T>> {
  const response = await http.get<unknown>(path, {
    params,
    headers: cached?.etag ? {'If-None-Match': cached.etag} : {},
  });
  const fetchedAt = Date.now();
  // iOS answers from its own HTTP cache with a 200 and the unchanged ETag.
  const isUnchanged =
    response.status === HTTP_NOT_MODIFIED ||
    response.headers.etag === cached?.etag;
  if (cached && isUnchanged) {
    return createSnapshot({...cached, fetchedAt});
  }
  const reply = schema.parse(response.data);
  return createSnapshot({
    data: cached && merge ? merge(cached.data, reply) : reply,
    etag: response.headers.etag ?? null,
    fetchedAt,
  });
}
