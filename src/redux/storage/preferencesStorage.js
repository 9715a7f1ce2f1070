import { parseJsonObject } from '../../lib/json';

const PREFERENCES_KEY = 'preferences';

export function createPreferencesStorage(storage) {
  return {
    loadPreferences: async () => parseJsonObject(await storage.getItem(PREFERENCES_KEY)),
    savePreferences: (preferences) => storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)),
  };
}
