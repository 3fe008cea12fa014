import * as fc from 'fast-check';

import type { WidgetContent, WidgetTimelineEntry } from '@/types/widget';

import { addCalendarDays } from './calendarDate';
import { buildWidgetTimeline } from './widgetTimeline';
import { setTimeZone } from '../../test/timeZone';
import { buildActiveSnapshot } from '../../test/widgetBuilders';

/** Chooses an entry as both platforms do. */
function getContentOn(timeline: WidgetTimelineEntry[], date: string): WidgetContent {
  return timeline.findLast((entry) => entry.date <= date).content;
}

describe('while the app stays closed', () => {
  it.each([
    ['2026-05-11', 'Forehead', '19'],
    ['2026-05-30', 'Forehead', '0'],
    ['2026-05-31', 'Lips', '89'],
  ])('on %s shows %s with %s days left', (date, title, figure) => {
    const timeline = buildWidgetTimeline(buildActiveSnapshot());

    expect(getContentOn(timeline, date)).toMatchObject({ title, figure, unit: 'days' });
  });

  it('shows that nothing is upcoming after the last wear-off date', () => {
    const timeline = buildWidgetTimeline(buildActiveSnapshot());

    expect(timeline.at(-1)).toMatchObject({
      date: '2026-08-29',
      content: { kind: 'nothingUpcoming' },
    });
  });

  it('keeps counting on the last day that premium covers', () => {
    const timeline = buildWidgetTimeline(buildActiveSnapshot({ premiumThrough: '2026-05-20' }));

    expect(getContentOn(timeline, '2026-05-20')).toMatchObject({ figure: '10' });
  });

  it('ends by asking to open the app once premium is unconfirmed', () => {
    const timeline = buildWidgetTimeline(buildActiveSnapshot({ premiumThrough: '2026-05-20' }));

    expect(timeline.at(-1)).toMatchObject({
      date: '2026-05-21',
      content: { kind: 'locked', title: 'Open Evenfall' },
    });
  });

  it('has one entry for a day on which the clocks skip midnight', () => {
    setTimeZone('America/Santiago');
    const upcoming = [
      { zoneLabel: 'Chin', wearOffDate: '2026-09-07', daysLeft: 2, durationDays: 90 },
    ];

    const timeline = buildWidgetTimeline(
      buildActiveSnapshot({ writtenOn: '2026-09-05', upcoming }),
    );

    expect(timeline.map(({ date }) => date)).toEqual([
      '2026-09-05',
      '2026-09-06',
      '2026-09-07',
      '2026-09-08',
    ]);
  });
});

describe('after maxDailyEntryCount days', () => {
  it('shows the wear-off date instead of a day count', () => {
    const timeline = buildWidgetTimeline(buildActiveSnapshot(), 5);

    expect(getContentOn(timeline, '2026-05-15')).toMatchObject({ figure: '30', unit: 'May' });
  });

  it('still moves on to the next zone', () => {
    const timeline = buildWidgetTimeline(buildActiveSnapshot(), 5);

    expect(getContentOn(timeline, '2026-05-31')).toMatchObject({ summary: 'Aug 28 · Lips' });
  });

  it('names the same zone on every date as the unlimited timeline', () => {
    const snapshot = buildActiveSnapshot({ premiumThrough: '2026-09-03' });
    const unlimitedTimeline = buildWidgetTimeline(snapshot);

    fc.assert(
      fc.property(fc.nat(130), fc.nat(130), (maxDailyEntryCount, dayIndex) => {
        const date = addCalendarDays(snapshot.writtenOn, dayIndex);

        expect(getContentOn(buildWidgetTimeline(snapshot, maxDailyEntryCount), date).title).toBe(
          getContentOn(unlimitedTimeline, date).title,
        );
      }),
    );
  });
});

it('has a single entry when nothing is upcoming', () => {
  expect(buildWidgetTimeline(buildActiveSnapshot({ upcoming: [] }))).toMatchObject([
    { date: '2026-05-10', content: { kind: 'nothingUpcoming' } },
  ]);
});

it('has a single entry when locked', () => {
  expect(buildWidgetTimeline({ status: 'locked' })).toMatchObject([
    { content: { kind: 'locked', title: 'Premium widget' } },
  ]);
});
