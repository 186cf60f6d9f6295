import * as SecureStore from 'expo-secure-store';

import type { SecureStorageService } from '../types';

export const secureStorage: SecureStorageService = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  deleteItem: SecureStore.deleteItemAsync,
};
