import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStore } from '../services';

export const secretStore: SecretStore = {
  getSecret: getItemAsync,
  setSecret: setItemAsync,
  deleteSecret: deleteItemAsync,
};
