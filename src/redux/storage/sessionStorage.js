import { createSerialQueue } from '../../lib/concurrency';
import { parseJsonObject } from '../../lib/json';

const PROFILE_KEY = 'session';
const TOKEN_KEY = 'sessionToken';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

/** A stored session is the token, in secure storage, and the profile; neither counts alone. */
export function createSessionStorage(storage, tokenStorage) {
  const enqueueTask = createSerialQueue();

  function writeProfile({ member, team, capabilities }) {
    return storage.setItem(PROFILE_KEY, JSON.stringify({ member, team, capabilities }));
  }

  async function readUnrevokedTokens() {
    return parseJsonObject(await tokenStorage.getItem(UNREVOKED_TOKENS_KEY)) ?? [];
  }

  function updateUnrevokedTokens(transformTokens) {
    return enqueueTask(async () => {
      const tokens = transformTokens(await readUnrevokedTokens());
      await tokenStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
    });
  }

  return {
    async loadSession() {
      const [token, profileText] = await Promise.all([
        tokenStorage.getItem(TOKEN_KEY),
        storage.getItem(PROFILE_KEY),
      ]);
      const profile = parseJsonObject(profileText);
      return token && profile?.member && profile.team ? { ...profile, token } : null;
    },

    saveSession: (session) =>
      enqueueTask(async () => {
        // An interruption must never pair one member's token with another member's outbox.
        await storage.removeItem(PROFILE_KEY);
        await tokenStorage.setItem(TOKEN_KEY, session.token);
        await writeProfile(session);
      }),

    saveProfile: (session) => enqueueTask(() => writeProfile(session)),

    clearSession: () =>
      enqueueTask(() =>
        Promise.all([tokenStorage.removeItem(TOKEN_KEY), storage.removeItem(PROFILE_KEY)]),
      ),

    loadUnrevokedTokens: () => enqueueTask(readUnrevokedTokens),

    addUnrevokedToken: (token) => updateUnrevokedTokens((tokens) => [...tokens, token]),

    removeUnrevokedToken: (token) =>
      updateUnrevokedTokens((tokens) => tokens.filter((storedToken) => storedToken !== token)),
  };
}
