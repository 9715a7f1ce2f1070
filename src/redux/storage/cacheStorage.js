import { createSerialQueue, yieldToEventLoop } from '../../lib/concurrency';
import { parseJsonObject } from '../../lib/json';
import { createEmptyCollections } from '../recordsSlice';
import { addShardRecords, ALL_SHARD_INDEXES, buildShards, findChangedShardIndexes } from './shards';
import { buildStartupShard } from './startupShard';
import { logStorageFailure } from './storageErrors';

// Increment when the shard layout or a record's shape changes: the next pull rebuilds the cache.
const CACHE_FORMAT_VERSION = 1;

const KEY_PREFIX = 'cache:';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const STARTUP_SHARD_KEY = `${KEY_PREFIX}startup`;
const SHARDS_PER_READ = 8;

const buildShardKey = (index) => `${KEY_PREFIX}shard:${index}`;
const buildResponseKey = (name) => `${KEY_PREFIX}response:${name}`;

/** Stores the confirmed records. The load functions return null for a missing or damaged cache. */
export function createCacheStorage(storage) {
  const enqueueTask = createSerialQueue();
  // What the stored shards hold, or null when that is unknown and all of them must be written.
  let storedCollections = null;

  async function readManifest() {
    const manifest = parseJsonObject(await storage.getItem(MANIFEST_KEY));
    return manifest?.formatVersion === CACHE_FORMAT_VERSION ? manifest : null;
  }

  async function readShards() {
    const collections = createEmptyCollections();
    const keys = ALL_SHARD_INDEXES.map(buildShardKey);
    for (let offset = 0; offset < keys.length; offset += SHARDS_PER_READ) {
      // Parsing megabytes in one task would block rendering and touches.
      await yieldToEventLoop();
      for (const [, text] of await storage.multiGet(keys.slice(offset, offset + SHARDS_PER_READ))) {
        const shard = parseJsonObject(text);
        if (!shard) return null;
        addShardRecords(collections, shard);
      }
    }
    return collections;
  }

  async function writeShards(collections) {
    const previousCollections = storedCollections;
    storedCollections = null;
    if (!previousCollections) await storage.removeItem(MANIFEST_KEY);

    const shardIndexes = previousCollections
      ? findChangedShardIndexes(previousCollections, collections)
      : ALL_SHARD_INDEXES;
    const shards = [...buildShards(collections, shardIndexes)];
    await storage.multiSet([
      ...shards.map(([index, shard]) => [buildShardKey(index), JSON.stringify(shard)]),
      [STARTUP_SHARD_KEY, JSON.stringify(buildStartupShard(collections))],
    ]);
    storedCollections = collections;
  }

  return {
    async loadStartupCache() {
      const [manifest, text] = await Promise.all([
        readManifest(),
        storage.getItem(STARTUP_SHARD_KEY),
      ]);
      const shard = parseJsonObject(text);
      if (!manifest || !shard) return null;

      const collections = createEmptyCollections();
      addShardRecords(collections, shard);
      return { collections, lastSyncedAt: manifest.lastSyncedAt };
    },

    loadCache: () =>
      enqueueTask(async () => {
        const manifest = await readManifest();
        storedCollections = manifest && (await readShards());
        if (!storedCollections) return null;

        const { cursor, lastSyncedAt } = manifest;
        return { collections: storedCollections, cursor, lastSyncedAt };
      }),

    saveCache: ({ collections, cursor, lastSyncedAt }) =>
      enqueueTask(async () => {
        if (collections !== storedCollections) await writeShards(collections);
        // The cursor is written last: after an interruption, the next pull repeats the changes.
        const manifest = { formatVersion: CACHE_FORMAT_VERSION, cursor, lastSyncedAt };
        await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
      }),

    /** Never rejects. A stored API response is erased with the records. */
    saveResponse: (name, response) =>
      enqueueTask(() => storage.setItem(buildResponseKey(name), JSON.stringify(response))).catch(
        logStorageFailure,
      ),

    loadResponse: (name) =>
      storage.getItem(buildResponseKey(name)).then(parseJsonObject, logStorageFailure),

    clearCache: () =>
      enqueueTask(async () => {
        storedCollections = null;
        const keys = await storage.getAllKeys();
        await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
      }),
  };
}
