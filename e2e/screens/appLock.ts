const settings = { scenario: 'free', path: '/settings/app-lock' };

const toggleLock = (page) => page.getByRole('switch', { name: 'Lock Evenfall' }).click();

export const screens = [
  { name: 'lock-settings', ...settings },
  { name: 'lock-settings-on', ...settings, prepare: toggleLock },
  {
    name: 'lock-settings-refused',
    ...settings,
    configure: ({ authenticator }) => void (authenticator.isAccepted = false),
    prepare: toggleLock,
  },
  {
    name: 'lock-settings-no-passcode',
    ...settings,
    configure: ({ authenticator }) => void (authenticator.hasPasscode = false),
  },
  {
    name: 'lock-screen',
    scenario: 'free',
    configure: async ({ authenticator, storage }) => {
      authenticator.isAccepted = false;
      for (const [key, json] of storage.values) {
        await storage.setItem(key, json.replace('"appLockEnabled":false', '"appLockEnabled":true'));
      }
    },
  },
  {
    name: 'lock-cover',
    ...settings,
    async prepare(page) {
      await toggleLock(page);
      await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await page.getByRole('heading', { name: 'Evenfall' }).waitFor();
    },
  },
  { name: 'privacy', scenario: 'free', path: '/settings/privacy' },
];
