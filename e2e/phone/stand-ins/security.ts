import { perTest, standIn } from './native';

export const security = perTest(() => ({
  keychain: new Map(),
  hasPasscode: true,
  /** Face ID or fingerprint prompts so far. */
  prompts: 0,
  /** While a prompt is up, ends it: with true as the owner, with false by cancelling. */
  answer: null,
}));

standIn('ExpoSecureStore', {
  getValueWithKeyAsync: async (key) => security.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void security.keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void security.keychain.delete(key),
});

standIn('ExpoLocalAuthentication', {
  getEnrolledLevelAsync: async () => (security.hasPasscode ? 1 : 0),
  async authenticateAsync() {
    if (!security.hasPasscode) return { success: false, error: 'not_enrolled' };
    security.prompts += 1;
    const success = await new Promise((resolve) => (security.answer = resolve));
    security.answer = null;
    return success ? { success } : { success, error: 'user_cancel' };
  },
});
