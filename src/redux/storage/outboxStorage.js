import { createSerialQueue } from '../../lib/concurrency';
import { parseJsonObject } from '../../lib/json';

const KEY_PREFIX = 'outbox:';

// Stored in each entry. Entries cannot be downloaded again, so a new format must convert them.
const OUTBOX_FORMAT_VERSION = 1;

const buildMemberPrefix = (memberId) => `${KEY_PREFIX}${memberId}:`;
const buildKey = (memberId, mutationId) => buildMemberPrefix(memberId) + mutationId;

/** One key per mutation: a save writes a few hundred bytes, and cannot damage another entry. */
export function createOutboxStorage(storage) {
  const enqueueTask = createSerialQueue();
  let lastSequenceNumber = 0;

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function readMutations(prefix) {
    const entries = await storage.multiGet(await listKeys(prefix));
    return entries.map(([, text]) => parseJsonObject(text)).filter((entry) => entry?.request);
  }

  async function writeMutation(memberId, mutation) {
    const text = JSON.stringify({ ...mutation, formatVersion: OUTBOX_FORMAT_VERSION });
    await storage.setItem(buildKey(memberId, mutation.id), text);
    return JSON.parse(text);
  }

  return {
    loadMutations: (memberId) =>
      enqueueTask(async () => {
        const mutations = await readMutations(buildMemberPrefix(memberId));
        mutations.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
        lastSequenceNumber = mutations.at(-1)?.sequenceNumber ?? 0;
        return mutations;
      }),

    /** Returns the mutation as a restart would load it: numbered, with no undefined field. */
    appendMutation: (memberId, mutation) =>
      enqueueTask(async () => {
        lastSequenceNumber += 1;
        try {
          return await writeMutation(memberId, { ...mutation, sequenceNumber: lastSequenceNumber });
        } catch (error) {
          // iOS keeps a failed write in memory and stores it with the next one, which would
          // duplicate a knock that the user saves again.
          await storage.removeItem(buildKey(memberId, mutation.id));
          throw error;
        }
      }),

    saveMutation: (memberId, mutation) => enqueueTask(() => writeMutation(memberId, mutation)),

    removeMutations: (memberId, mutationIds) =>
      enqueueTask(() => storage.multiRemove(mutationIds.map((id) => buildKey(memberId, id)))),

    clearMutations: (memberId) =>
      enqueueTask(async () => storage.multiRemove(await listKeys(buildMemberPrefix(memberId)))),

    countUnsentMutations: () =>
      enqueueTask(async () => {
        const mutations = await readMutations(KEY_PREFIX);
        return mutations.filter(({ status }) => ['pending', 'failed'].includes(status)).length;
      }),
  };
}
