import { pressButton } from '../actions';

const PAYWALL = { scenario: 'free', path: '/paywall' };
const SUBSCRIPTION = { path: '/settings/subscription' };

/** Sets `switches` on the fake store, then presses `buttonName`. */
function pressWithSwitches(buttonName, switches) {
  return async (page) => {
    await page.getByRole('button', { name: buttonName }).waitFor();
    await page.evaluate((values) => {
      Object.assign(globalThis.devServices.billing, values);
    }, switches);
    await pressButton(page, buttonName);
  };
}

export const screens = [
  { name: 'paywall', ...PAYWALL },
  {
    name: 'paywall-no-trial',
    scenario: 'lapsed',
    path: '/paywall',
    configure: ({ billing }) => {
      billing.isTrialEligible = false;
    },
  },
  {
    name: 'paywall-monthly',
    ...PAYWALL,
    prepare: (page) => page.getByRole('radio', { name: /^Monthly/ }).click(),
  },
  {
    name: 'paywall-loading',
    ...PAYWALL,
    configure: ({ billing }) => {
      billing.getOffers = () => new Promise(() => {});
    },
  },
  {
    name: 'paywall-unavailable',
    ...PAYWALL,
    configure: ({ billing }) => {
      billing.isOffline = true;
    },
  },
  {
    name: 'paywall-buying',
    ...PAYWALL,
    prepare: pressWithSwitches('Start free trial', {
      nextFault: { kind: 'timeout', delayMs: 60_000 },
    }),
  },
  ...['cancelled', 'pending', 'failed'].map((purchaseStatus) => ({
    name: `paywall-${purchaseStatus}`,
    ...PAYWALL,
    prepare: pressWithSwitches('Start free trial', { purchaseStatus }),
  })),
  {
    name: 'paywall-nothing-to-restore',
    ...PAYWALL,
    prepare: (page) => pressButton(page, 'Restore'),
  },
  { name: 'subscription-free', ...SUBSCRIPTION, scenario: 'free' },
  { name: 'subscription-lapsed', ...SUBSCRIPTION, scenario: 'lapsed' },
  { name: 'subscription-active', ...SUBSCRIPTION, scenario: 'premium' },
  {
    name: 'subscription-restored',
    ...SUBSCRIPTION,
    scenario: 'premium',
    prepare: (page) => page.getByRole('button', { name: 'Restore purchases' }).click(),
  },
  {
    name: 'subscription-grace',
    ...SUBSCRIPTION,
    scenario: 'premium',
    configure: ({ billing }) => billing.setExpiryInPast(1),
  },
  {
    name: 'subscription-unconfirmed',
    ...SUBSCRIPTION,
    scenario: 'premium',
    configure: ({ billing }) => billing.setExpiryInPast(4),
  },
  { name: 'subscription-terms', scenario: 'free', path: '/settings/terms' },
];
