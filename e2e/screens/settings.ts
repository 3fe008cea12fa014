import { pressButton, scrollToText } from '../actions';

const REMINDERS_PATH = '/settings/reminders';
const DURATIONS_PATH = '/settings/durations';
const FOREHEAD_DURATION_PATH = `${DURATIONS_PATH}?zone=forehead&category=neurotoxin`;
const PROVIDERS_PATH = '/settings/providers';

function denyNotifications({ notifications }) {
  notifications.permission = 'denied';
}

function resetNotificationPermission({ notifications }) {
  notifications.permission = 'undetermined';
}

function enableHibernation({ notifications }) {
  notifications.canHibernate = true;
}

async function saveDuration(page, text) {
  await page.getByLabel('Duration in days').fill(text);
  await pressButton(page, 'Save');
}

async function overrideForeheadDuration(page) {
  await saveDuration(page, '60');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function openFirstProvider(page) {
  await page
    .getByRole('button', { name: /\d visits?/ })
    .first()
    .click();
  await page.getByRole('heading', { name: 'Edit provider' }).waitFor();
}

export const screens = [
  { name: 'settings-free', scenario: 'free', path: '/settings' },
  { name: 'settings-premium', scenario: 'premium', path: '/settings' },
  {
    name: 'settings-about',
    scenario: 'lapsed',
    path: '/settings',
    prepare: (page) => scrollToText(page, 'About'),
  },
  { name: 'settings-disclaimer', scenario: 'empty', path: '/settings/disclaimer' },

  { name: 'reminders', scenario: 'free', path: REMINDERS_PATH },
  {
    name: 'reminders-zone-names',
    scenario: 'premium',
    path: REMINDERS_PATH,
    configure: enableHibernation,
    prepare: (page) => page.getByRole('switch', { name: 'Show zone names' }).click(),
  },
  {
    name: 'reminders-denied-invalid-lead',
    scenario: 'empty',
    path: REMINDERS_PATH,
    configure: denyNotifications,
    prepare: (page) => page.getByLabel('Days before wear-off').fill('75'),
  },
  {
    name: 'reminders-off',
    scenario: 'free',
    path: REMINDERS_PATH,
    prepare: (page) => page.getByRole('switch', { name: 'Wear-off reminders' }).click(),
  },
  {
    name: 'reminders-home',
    scenario: 'premium',
    prepare: (page) => scrollToText(page, 'Reminders'),
  },
  {
    name: 'reminders-home-due',
    scenario: 'lapsed',
    path: REMINDERS_PATH,
    async prepare(page) {
      await page.getByLabel('Days before wear-off').fill('30');
      await pressButton(page, 'Back');
      await page.getByText('Due', { exact: true }).waitFor();
      await scrollToText(page, 'Reminders');
    },
  },
  ...Object.entries({
    denied: denyNotifications,
    undetermined: resetNotificationPermission,
    hibernation: enableHibernation,
  }).map(([stateName, configure]) => ({
    name: `reminders-home-${stateName}`,
    scenario: 'premium',
    configure,
    prepare: (page) => scrollToText(page, 'Next to fade'),
  })),

  { name: 'durations-empty', scenario: 'empty', path: DURATIONS_PATH },
  {
    name: 'durations',
    scenario: 'premium',
    path: FOREHEAD_DURATION_PATH,
    prepare: overrideForeheadDuration,
  },
  {
    name: 'durations-override',
    scenario: 'premium',
    path: FOREHEAD_DURATION_PATH,
    async prepare(page) {
      await overrideForeheadDuration(page);
      await page.getByRole('button', { name: /^Forehead.*60 days/ }).click();
    },
  },
  {
    name: 'durations-invalid',
    scenario: 'premium',
    path: `${DURATIONS_PATH}?zone=cheekR&category=filler`,
    prepare: (page) => saveDuration(page, '5'),
  },

  { name: 'providers-empty', scenario: 'empty', path: PROVIDERS_PATH },
  { name: 'providers', scenario: 'premium', path: PROVIDERS_PATH },
  { name: 'providers-stress', scenario: 'stress', path: PROVIDERS_PATH },
  { name: 'providers-edit', scenario: 'premium', path: PROVIDERS_PATH, prepare: openFirstProvider },
  {
    name: 'providers-duplicate',
    scenario: 'premium',
    path: '/settings/provider',
    async prepare(page) {
      await page.getByLabel('Name').fill('larkspur clinic');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'providers-delete',
    scenario: 'stress',
    path: PROVIDERS_PATH,
    async prepare(page) {
      await openFirstProvider(page);
      await pressButton(page, 'Delete provider');
    },
  },
];
