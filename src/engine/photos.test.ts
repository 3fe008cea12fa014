import { groupBy } from './collections';
import { buildVisitPhotos, estimateTakenAt, formatPhotoTiming, getPhotoDate } from './photos';
import {
  buildTimelineItems,
  chooseLongestPair,
  choosePair,
  filterPhotos,
  filterPhotoVisits,
  replacePairSide,
} from './photoTimeline';
import { buildPhoto, buildTreatment, deriveLog } from '../../test/builders';
import { setTimeZone } from '../../test/timeZone';

const { visits } = deriveLog({
  treatments: [
    buildTreatment({ id: 'older', date: '2026-06-01', zones: ['lips'] }),
    buildTreatment({ id: 'newer', date: '2026-11-01', zones: ['forehead', 'glabella'] }),
  ],
});

/** A photo belongs to the newer visit and is taken at local noon on `date`. */
function joinPhotos(...photoFields) {
  const photos = photoFields.map(({ date = '2026-11-01', ...fields }) =>
    buildPhoto({
      treatmentId: 'newer',
      takenAt: new Date(`${date}T12:00`).toISOString(),
      ...fields,
    }),
  );
  return buildVisitPhotos(
    visits,
    groupBy(photos, (photo) => photo.treatmentId),
  );
}

const listIds = (rows) => rows.map((row) => row.id);

describe('formatPhotoTiming', () => {
  it.each([
    ['2026-11-01', 'Treatment day'],
    ['2026-11-02', '1 day after'],
    ['2026-11-15', '14 days after'],
    ['2026-10-30', '2 days before'],
  ])('labels a photo from %s "%s"', (date, expected) => {
    expect(formatPhotoTiming(joinPhotos({ date })[0])).toBe(expected);
  });
});

it('dates a photo in the local time zone', () => {
  setTimeZone('America/Los_Angeles');

  expect(getPhotoDate(buildPhoto({ takenAt: '2026-11-02T04:00:00.000Z' }))).toBe('2026-11-01');
});

describe('estimateTakenAt', () => {
  const now = '2027-01-10T09:00:00.000Z';
  beforeEach(() => setTimeZone('UTC'));

  it('dates a "before" photo of a past visit on the visit date', () => {
    expect(estimateTakenAt('before', '2026-11-01', now)).toBe('2026-11-01T12:00:00.000Z');
  });

  it('dates an "after" photo now', () => {
    expect(estimateTakenAt('after', '2026-11-01', now)).toBe(now);
  });
});

describe('buildVisitPhotos', () => {
  it('puts the newest visit first', () => {
    const photos = joinPhotos({ id: 'a', treatmentId: 'older' }, { id: 'b' });

    expect(listIds(photos)).toEqual(['b', 'a']);
  });

  it('orders a visit’s photos "before" first, then by capture time', () => {
    const photos = joinPhotos(
      { id: 'late', kind: 'after', date: '2026-12-01' },
      { id: 'early', kind: 'after', date: '2026-11-02' },
      { id: 'before', kind: 'before', date: '2026-12-20' },
    );

    expect(listIds(photos)).toEqual(['before', 'early', 'late']);
  });
});

describe('filtering by zone', () => {
  const filter = { visitId: null, zoneId: 'forehead' };

  it('matches only the zone that a photo is tagged with', () => {
    const photos = joinPhotos({ id: 'a', zoneId: 'forehead' }, { id: 'b', zoneId: 'glabella' });

    expect(listIds(filterPhotos(photos, filter))).toEqual(['a']);
  });

  it('matches an untagged photo when its visit treated the zone', () => {
    const photos = joinPhotos({ id: 'a' }, { id: 'b', treatmentId: 'older' });

    expect(listIds(filterPhotos(photos, filter))).toEqual(['a']);
  });

  it('offers a new photo only the visits that treated the zone', () => {
    expect(listIds(filterPhotoVisits(visits, filter))).toEqual(['newer']);
  });
});

it('lists each visit’s heading, then its photos in rows of two', () => {
  const photos = joinPhotos(
    { id: 'a' },
    { id: 'b' },
    { id: 'c' },
    { id: 'd', treatmentId: 'older' },
  );

  const items = buildTimelineItems(photos).map(
    (item) => item.visit?.id ?? [item.first.id, item.second?.id],
  );

  expect(items).toEqual(['newer', ['a', 'b'], ['c', undefined], 'older', ['d', undefined]]);
});

describe('choosePair', () => {
  it('pairs the "before" photo with the latest "after" photo', () => {
    const photos = joinPhotos(
      { id: 'before' },
      { id: 'early', kind: 'after', date: '2026-11-02' },
      { id: 'late', kind: 'after', date: '2026-12-01' },
    );

    expect(listIds(choosePair(photos))).toEqual(['before', 'late']);
  });

  it('prefers a photo of the same zone to a later one', () => {
    const photos = joinPhotos(
      { id: 'before', zoneId: 'forehead' },
      { id: 'sameZone', kind: 'after', zoneId: 'forehead', date: '2026-11-02' },
      { id: 'otherZone', kind: 'after', zoneId: 'glabella', date: '2026-12-01' },
    );

    expect(listIds(choosePair(photos))).toEqual(['before', 'sameZone']);
  });

  it('puts the "before" photo on the left when starting from the "after" photo', () => {
    const photos = joinPhotos({ id: 'before' }, { id: 'after', kind: 'after' });

    expect(listIds(choosePair(photos, photos[1]))).toEqual(['before', 'after']);
  });

  it('returns null for a single photo', () => {
    expect(choosePair(joinPhotos({}))).toBeNull();
  });
});

describe('chooseLongestPair', () => {
  it('spans from the first photo of the oldest visit to the last of the newest', () => {
    const photos = joinPhotos(
      { id: 'first', treatmentId: 'older' },
      { treatmentId: 'older', kind: 'after' },
      {},
      { id: 'last', kind: 'after' },
    );

    expect(listIds(chooseLongestPair(photos))).toEqual(['first', 'last']);
  });

  it('returns null for a single visit', () => {
    expect(chooseLongestPair(joinPhotos({}, {}))).toBeNull();
  });
});

describe('replacePairSide', () => {
  const [a, b, c] = joinPhotos({ id: 'a' }, { id: 'b' }, { id: 'c' });

  it('keeps the other side', () => {
    expect(listIds(replacePairSide([a, b], 'left', c))).toEqual(['c', 'b']);
  });

  it('swaps the sides when given the photo of the other side', () => {
    expect(listIds(replacePairSide([a, b], 'right', a))).toEqual(['b', 'a']);
  });
});
