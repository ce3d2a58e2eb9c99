import type { SecretStore } from './secrets';

/** A browser has no keychain. The content security policy keeps other scripts out of this storage. */
export const secrets: SecretStore = {
  get: async (key) => localStorage.getItem(`secret.${key}`),
  set: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret.${key}`),
};
