const path = '/settings/widgets';

export const screens = [
  { name: 'widgets', scenario: 'premium', path },
  { name: 'widgets-free', scenario: 'free', path },
  { name: 'widgets-free-empty', scenario: 'empty', path },
];
