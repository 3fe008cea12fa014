import { ZONE_IDS } from '@/types/zone';

import {
  buildNotificationRequests,
  formatReminderTitle,
  groupReminders,
  hasDistantReminder,
  planReminders,
} from './reminders';
import { buildTreatment, deriveLog, TODAY } from '../../test/builders';

const FILLER = 'juvedermVoluma';

function planLogReminders(
  treatments,
  { reminderLimit = null, time = '12:00', settings, ...fields } = {},
) {
  const { statuses, document } = deriveLog({ treatments, settings, ...fields });
  const now = new Date(`${TODAY}T${time}`);
  return planReminders({ statuses, settings: document.settings, reminderLimit, now });
}

const buildRequests = (reminders, showZones = false) =>
  buildNotificationRequests(reminders, { showZones, locale: 'en-US' });

describe('planReminders', () => {
  it('plans a reminder 14 days before the wear-off date at 10:00 local time', () => {
    const treatment = buildTreatment({ daysAgo: 70, zones: [{ id: 'row' }] });

    expect(planLogReminders([treatment])).toEqual([
      {
        id: 'reminder-row',
        zoneTreatmentId: 'row',
        zoneId: 'forehead',
        alsoActiveCategory: null,
        wearOffDate: '2027-01-30',
        fireDate: '2027-01-16',
        fireAt: '2027-01-16T18:00:00.000Z',
        notificationId: 'wear-off-2027-01-16',
        state: 'scheduled',
      },
    ]);
  });

  it.each([
    ['09:59', 'scheduled'],
    ['10:00', 'delivered'],
  ])('at %s on the fire date, the state is %s', (time, expectedState) => {
    expect(planLogReminders([buildTreatment({ daysAgo: 76 })], { time })).toMatchObject([
      { state: expectedState },
    ]);
  });

  it('keeps a delivered reminder on the wear-off date', () => {
    expect(planLogReminders([buildTreatment({ daysAgo: 90 })])).toMatchObject([
      { state: 'delivered', notificationId: null },
    ]);
  });

  it('drops a reminder after the wear-off date', () => {
    expect(planLogReminders([buildTreatment({ daysAgo: 91 })])).toEqual([]);
  });

  it('plans nothing while reminders are off', () => {
    expect(planLogReminders([buildTreatment()], { settings: { remindersEnabled: false } })).toEqual(
      [],
    );
  });

  it('follows a duration override', () => {
    const durationOverrides = [{ zoneId: 'forehead', category: 'neurotoxin', days: 60 }];

    expect(planLogReminders([buildTreatment()], { durationOverrides })).toMatchObject([
      { fireDate: '2027-02-25' },
    ]);
  });

  it('does not move for a touch-up', () => {
    const touchUp = buildTreatment({ daysAgo: 56, isTouchUp: true });

    expect(planLogReminders([buildTreatment({ daysAgo: 70 }), touchUp])).toMatchObject([
      { fireDate: '2027-01-16' },
    ]);
  });

  it('plans nothing for a result that the user reported as worn off', () => {
    const zones = [{ zoneId: 'lips', productId: FILLER, endedOn: TODAY }];

    expect(planLogReminders([buildTreatment({ daysAgo: 40, zones })])).toEqual([]);
  });

  describe('with a limit of 1', () => {
    it('schedules every zone of the soonest date and cancels the later ones', () => {
      const treatments = [
        buildTreatment({ daysAgo: 30, zones: ['chin'] }),
        buildTreatment({ daysAgo: 70, zones: ['forehead', 'glabella'] }),
      ];

      expect(planLogReminders(treatments, { reminderLimit: 1 })).toMatchObject([
        { zoneId: 'forehead', state: 'scheduled', notificationId: 'wear-off-2027-01-16' },
        { zoneId: 'glabella', state: 'scheduled', notificationId: 'wear-off-2027-01-16' },
        { zoneId: 'chin', state: 'cancelled', notificationId: null },
      ]);
    });

    it('does not count a delivered reminder', () => {
      const treatments = [
        buildTreatment({ daysAgo: 80 }),
        buildTreatment({ daysAgo: 30, zones: ['chin'] }),
      ];

      expect(planLogReminders(treatments, { reminderLimit: 1 })).toMatchObject([
        { state: 'delivered' },
        { state: 'scheduled' },
      ]);
    });
  });

  describe('for chin filler under a newer chin neurotoxin', () => {
    const treatments = [
      buildTreatment({ daysAgo: 340, zones: [{ zoneId: 'chin', productId: FILLER }] }),
      buildTreatment({ zones: ['chin'] }),
    ];

    it('keeps both reminders without a limit', () => {
      expect(planLogReminders(treatments)).toMatchObject([
        { fireDate: '2027-01-21' },
        { fireDate: '2027-03-27' },
      ]);
    });

    it('names the category of the older record in its title', () => {
      expect(groupReminders(planLogReminders(treatments)).map(formatReminderTitle)).toEqual([
        'Chin (filler)',
        'Chin',
      ]);
    });

    it('follows only the most recent record with a limit', () => {
      expect(planLogReminders(treatments, { reminderLimit: 1 })).toMatchObject([
        { fireDate: '2027-03-27' },
      ]);
    });
  });
});

describe('buildNotificationRequests', () => {
  const planPair = () =>
    planLogReminders([buildTreatment({ daysAgo: 70, zones: ['glabella', 'forehead'] })]);

  it('builds one neutral request per fire date, which opens the first zone', () => {
    expect(buildRequests(planPair())).toEqual([
      {
        id: 'wear-off-2027-01-16',
        date: '2027-01-16',
        hour: 10,
        zoneId: 'forehead',
        title: 'A gentle reminder',
        body: 'A date in your log is coming up. Tap to take a look.',
      },
    ]);
  });

  it('names the zones and the wear-off date when showZones is true', () => {
    expect(buildRequests(planPair(), true)).toMatchObject([
      { title: 'Forehead, Glabella', body: 'Estimated to wear off on Jan 30.' },
    ]);
  });

  it('builds no request for a delivered reminder', () => {
    expect(buildRequests(planLogReminders([buildTreatment({ daysAgo: 80 })]))).toEqual([]);
  });

  it('keeps the soonest 60 of 90 fire dates', () => {
    const treatments = ['botox', FILLER, 'sculptra'].flatMap((productId) =>
      ZONE_IDS.map((zoneId, daysAgo) =>
        buildTreatment({ daysAgo, zones: [{ zoneId, productId }] }),
      ),
    );

    const requests = buildRequests(planLogReminders(treatments));

    expect(requests).toHaveLength(60);
    expect(requests.at(-1).date).toBe('2027-12-27');
  });
});

describe('hasDistantReminder', () => {
  it.each([
    [103, false],
    [104, true],
  ])('for a duration of %i days is %s', (days, expected) => {
    const durationOverrides = [{ zoneId: 'forehead', category: 'neurotoxin', days }];

    expect(
      hasDistantReminder(planLogReminders([buildTreatment()], { durationOverrides }), TODAY),
    ).toBe(expected);
  });
});
