import type { TokenVault } from '../../src/lib/services';

export function createMemoryVault(): TokenVault {
  const values = new Map<string, string>();
  return {
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}
