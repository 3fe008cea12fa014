import { createSampleId } from '../../dev/scenarios/sampleHistory';
import { pressButton, scrollToText } from '../actions';

const visitPath = `/visit/${createSampleId('visit', 1)}`;
const zone = { scenario: 'premium', path: '/zone/forehead' };

export const screens = [
  { name: 'visit', scenario: 'premium', path: visitPath },
  { name: 'visit-stress', scenario: 'stress', path: visitPath },
  {
    name: 'visit-free',
    scenario: 'free',
    path: visitPath,
    prepare: (page) => scrollToText(page, 'Notes'),
  },
  {
    name: 'visit-delete',
    scenario: 'premium',
    path: visitPath,
    prepare: (page) => pressButton(page, 'Delete visit'),
  },
  { name: 'zone', ...zone },
  { name: 'zone-stress', ...zone, scenario: 'stress' },
  { name: 'zone-worn-off', ...zone, path: '/zone/masseterL' },
  { name: 'zone-untreated', ...zone, path: '/zone/templeL' },
  {
    name: 'zone-report-end',
    ...zone,
    path: '/zone/cheekL',
    prepare: (page) => pressButton(page, 'It has worn off'),
  },
  {
    name: 'zone-duration-offer',
    ...zone,
    async prepare(page) {
      await pressButton(page, 'It has worn off');
      await pressButton(page, 'Mark as worn off');
      await page.getByText('It lasted 70 days').waitFor();
    },
  },
];
