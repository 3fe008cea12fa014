import { pressButton, scrollToText } from '../actions';

const createId = (kind, index) => `${kind}-${index}`.padEnd(36, '_');

const VIEWER_PATH = `/photos/${createId('photo', 1)}`;
const COMPARE_PATH = `/photos/compare?left=${createId('photo', 0)}&right=${createId('photo', 1)}`;

const timeline = { scenario: 'premium', path: '/photos' };
const viewer = { scenario: 'premium', path: VIEWER_PATH };

const addPhotoFrom = (buttonName, headingText) => async (page) => {
  await pressButton(page, 'Add photo');
  await pressButton(page, buttonName);
  await page.getByText(headingText).waitFor();
};

const deleteFirstImage = ({ files }) =>
  files.deletePrivateFile(`images/${'photo-1'.padEnd(36, '_')}.jpg`);

const showVisitSection = (scenario, visitIndex) => ({
  scenario,
  path: `/visit/${createId('visit', visitIndex)}`,
  prepare: (page) => scrollToText(page, 'Photos'),
});

export const screens = [
  { name: 'photos-section', ...showVisitSection('premium', 1) },
  { name: 'photos-section-empty', ...showVisitSection('premium', 2) },
  { name: 'photos-section-locked', ...showVisitSection('free', 0) },
  { name: 'photos', ...timeline },
  { name: 'photos-zone', scenario: 'stress', path: '/photos?zone=forehead' },
  { name: 'photos-visit', scenario: 'premium', path: `/photos?visit=${createId('visit', 1)}` },
  { name: 'photos-empty', scenario: 'premium', path: `/photos?visit=${createId('visit', 2)}` },
  { name: 'photos-no-visit', scenario: 'premium', path: '/photos?zone=neck' },
  { name: 'photos-locked', scenario: 'free', path: '/photos' },
  { name: 'photos-lapsed', scenario: 'lapsed', path: '/photos' },
  { name: 'photos-missing', ...timeline, configure: deleteFirstImage },
  {
    name: 'photos-add',
    scenario: 'stress',
    path: '/photos',
    prepare: (page) => pressButton(page, 'Add photo'),
  },
  {
    name: 'photos-add-denied',
    ...timeline,
    configure: ({ imagePicker }) => void (imagePicker.status = 'denied'),
    prepare: addPhotoFrom('Take photo', 'Camera access is off'),
  },
  {
    name: 'photos-add-unreadable',
    ...timeline,
    configure: ({ imagePicker }) => void (imagePicker.status = 'failed'),
    prepare: addPhotoFrom('Choose from library', 'Couldn’t open that photo'),
  },
  {
    name: 'photos-add-disk-full',
    ...timeline,
    configure: ({ files }) => {
      files.moveToPrivate = () => Promise.reject(new Error('no space left on device'));
    },
    prepare: addPhotoFrom('Take photo', 'Photo not added'),
  },
  { name: 'photos-viewer', ...viewer },
  { name: 'photos-viewer-missing', ...viewer, configure: deleteFirstImage },
  { name: 'photos-viewer-edit', ...viewer, prepare: (page) => pressButton(page, 'Edit') },
  { name: 'photos-viewer-delete', ...viewer, prepare: (page) => pressButton(page, 'Delete') },
  {
    name: 'photos-receipt',
    scenario: 'lapsed',
    path: `/photos/receipt?visit=${createId('visit', 1)}`,
  },
  { name: 'photos-compare', scenario: 'premium', path: COMPARE_PATH },
  {
    name: 'photos-compare-side-by-side',
    scenario: 'premium',
    path: COMPARE_PATH,
    prepare: (page) => page.getByRole('radio', { name: 'Side by side' }).click(),
  },
];
