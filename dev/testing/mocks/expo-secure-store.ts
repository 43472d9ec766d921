// An in-memory expo-secure-store, whose mock in jest-expo stores nothing.
const items = new Map<string, string>();

module.exports = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key: string) => items.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
  deleteItemAsync: async (key: string) => void items.delete(key),
};
