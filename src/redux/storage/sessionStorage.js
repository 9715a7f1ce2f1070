import { createSerialQueue } from '../../lib/concurrency';
import { parseJsonObject } from '../../lib/json';

const PROFILE_KEY = 'session';

/** A stored session is the token, in secure storage, and the profile; neither counts alone. */
export function createSessionStorage(storage, tokenStorage) {
  const enqueueTask = createSerialQueue();

  function writeProfile({ member, team, capabilities }) {
    return storage.setItem(PROFILE_KEY, JSON.stringify({ member, team, capabilities }));
  }

  return {
    async loadSession() {
      const [token, profileText] = await Promise.all([
        tokenStorage.getToken(),
        storage.getItem(PROFILE_KEY),
      ]);
      const profile = parseJsonObject(profileText);
      return token && profile?.member && profile.team ? { ...profile, token } : null;
    },

    saveSession: (session) =>
      enqueueTask(async () => {
        // An interruption must never pair one member's token with another member's outbox.
        await storage.removeItem(PROFILE_KEY);
        await tokenStorage.setToken(session.token);
        await writeProfile(session);
      }),

    saveProfile: (session) => enqueueTask(() => writeProfile(session)),

    clearSession: () =>
      enqueueTask(() => Promise.all([tokenStorage.deleteToken(), storage.removeItem(PROFILE_KEY)])),
  };
}
