import { COLLECTIONS } from '../recordsSlice';

// 5,000 leads and 2,400 knocks make shards of about 70 kB; Android cannot read a key over 2 MB.
const SHARD_COUNT = 64;

export const ALL_SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);

// Ids are random uuids, so their last byte distributes the records evenly.
function getShardIndex(id) {
  return parseInt(id.slice(-2), 16) % SHARD_COUNT;
}

export function findChangedShardIndexes(previousCollections, collections) {
  const shardIndexes = new Set();
  for (const collection of COLLECTIONS) {
    const previous = previousCollections[collection];
    const current = collections[collection];
    if (previous === current) continue;

    for (const id of [...Object.keys(previous), ...Object.keys(current)]) {
      if (previous[id] !== current[id]) shardIndexes.add(getShardIndex(id));
    }
  }
  return [...shardIndexes];
}

/** @returns {Map<number, Record<string, object[]>>} The record lists of each requested shard. */
export function buildShards(collections, shardIndexes) {
  const shards = new Map(shardIndexes.map((index) => [index, {}]));
  for (const collection of COLLECTIONS) {
    for (const record of Object.values(collections[collection])) {
      const shard = shards.get(getShardIndex(record.id));
      if (shard) (shard[collection] ??= []).push(record);
    }
  }
  return shards;
}

export function addShardRecords(collections, shard) {
  for (const collection of COLLECTIONS) {
    for (const record of shard[collection] ?? []) {
      collections[collection][record.id] = record;
    }
  }
}
