import { pressButton, scrollToText } from '../actions';

export const screens = [
  { name: 'onboarding-notice' },
  { name: 'onboarding-notifications', prepare: (page) => pressButton(page, 'I understand') },
  { name: 'home-empty', scenario: 'empty' },
  { name: 'home', scenario: 'premium' },
  { name: 'home-zones', scenario: 'premium', prepare: (page) => scrollToText(page, 'Your zones') },
  {
    name: 'home-stress',
    scenario: 'stress',
    prepare: (page) => scrollToText(page, 'Next to fade'),
  },
  {
    name: 'home-profile-free',
    scenario: 'free',
    prepare: (page) => page.getByRole('radio', { name: 'Left' }).click(),
  },
  { name: 'not-found', scenario: 'empty', path: '/missing' },
];
