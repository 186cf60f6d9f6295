import type { SecureStorageService } from '../services/types';

export function createMemorySecureStorage(): SecureStorageService {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}
