export const screens = [
  { name: 'history-empty', scenario: 'empty', path: '/history' },
  { name: 'history', scenario: 'premium', path: '/history' },
  { name: 'history-stress', scenario: 'stress', path: '/history' },
  {
    name: 'history-no-match',
    scenario: 'premium',
    path: '/history',
    async prepare(page) {
      await page.getByLabel('Product', { exact: true }).selectOption('Dysport');
      await page.getByLabel('Zone', { exact: true }).selectOption('Lips');
    },
  },
];
