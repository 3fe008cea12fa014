import { buildWidgetContent } from './widgetContent';
import { buildActiveSnapshot } from '../../test/widgetBuilders';

const SNAPSHOT = buildActiveSnapshot();

it('describes the soonest countdown and lists the later one', () => {
  expect(buildWidgetContent(SNAPSHOT, '2026-05-12', 'dayCount')).toEqual({
    kind: 'countdown',
    title: 'Forehead',
    caption: 'Wears off May 30',
    summary: '18 days · Forehead',
    figure: '18',
    unit: 'days',
    remainingRatio: 0.2,
    state: 'fading',
    laterRows: [{ label: 'Lips', value: '108 days' }],
  });
});

it('uses the singular for one day', () => {
  expect(buildWidgetContent(SNAPSHOT, '2026-05-29', 'dayCount')).toMatchObject({ unit: 'day' });
});

it('says "today" on the wear-off date', () => {
  expect(buildWidgetContent(SNAPSHOT, '2026-05-30', 'dayCount')).toMatchObject({
    caption: 'Wears off today',
    summary: 'Today · Forehead',
  });
});

it.each([
  ['2026-06-16', 'fresh'],
  ['2026-06-17', 'fading'],
])('on %s reports the lips as %s', (date, state) => {
  expect(buildWidgetContent(SNAPSHOT, date, 'dayCount')).toMatchObject({ state });
});

it('never fills more than the whole ring', () => {
  expect(buildWidgetContent(SNAPSHOT, '2026-02-28', 'dayCount')).toMatchObject({
    remainingRatio: 1,
  });
});

it('formats the date for the locale', () => {
  const snapshot = buildActiveSnapshot({ locale: 'en-GB' });

  expect(buildWidgetContent(snapshot, '2026-05-10', 'dayCount').caption).toBe('Wears off 30 May');
});

it('uses neutral labels when the snapshot names no zone', () => {
  const upcoming = SNAPSHOT.upcoming.map((countdown) => ({ ...countdown, zoneLabel: null }));

  expect(buildWidgetContent({ ...SNAPSHOT, upcoming }, '2026-05-10', 'dayCount')).toMatchObject({
    title: 'Your next zone',
    laterRows: [{ label: 'Another zone' }],
  });
});

it('lists at most two later countdowns', () => {
  const upcoming = [...SNAPSHOT.upcoming, ...SNAPSHOT.upcoming];

  expect(buildWidgetContent({ ...SNAPSHOT, upcoming }, '2026-05-10', 'dayCount')).toHaveProperty(
    'laterRows.length',
    2,
  );
});
