import { scrollToText } from '../actions';
import { keepVisits } from '../keepVisits';

const path = '/insights';

/** These sections render after the first frame. */
const waitForLowerSections = (page) => page.getByText('By brand').waitFor();

export const screens = [
  { name: 'insights-empty', scenario: 'empty', path },
  { name: 'insights-free', scenario: 'free', path, prepare: waitForLowerSections },
  { name: 'insights-free-no-recent-visit', scenario: 'lapsed', path, configure: keepVisits(0, 1) },
  {
    name: 'insights-single-visit',
    scenario: 'premium',
    path,
    configure: keepVisits(0, 1),
    prepare: waitForLowerSections,
  },
  { name: 'insights', scenario: 'premium', path, prepare: waitForLowerSections },
  {
    name: 'insights-zones',
    scenario: 'premium',
    path,
    prepare: (page) => scrollToText(page, 'By zone'),
  },
  {
    name: 'insights-years',
    scenario: 'premium',
    path,
    prepare: (page) => scrollToText(page, 'By year'),
  },
  {
    name: 'insights-all-time',
    scenario: 'premium',
    path,
    prepare: (page) => page.getByLabel('Period', { exact: true }).selectOption('All time'),
  },
  {
    name: 'insights-stress',
    scenario: 'stress',
    path,
    prepare: (page) => page.getByRole('radio', { name: /^November/ }).click(),
  },
  {
    name: 'insights-stress-units',
    scenario: 'stress',
    path,
    prepare: (page) => scrollToText(page, 'Units per zone'),
  },
];
