import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}
