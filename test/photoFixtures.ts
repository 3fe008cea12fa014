import { buildPhoto, buildTreatment } from './builders';

export const BEFORE_LABEL = 'Before photo, Nov 1, 2026, Treatment day, Whole face';
export const AFTER_LABEL = 'After photo, Nov 15, 2026, 14 days after, Forehead';

export const toTimestamp = (date) => new Date(`${date}T12:00`).toISOString();

export const treatments = [
  buildTreatment({ id: 'visit', date: '2026-11-01', zones: ['forehead', 'glabella'] }),
];
export const photos = [
  buildPhoto({ id: 'before', treatmentId: 'visit', takenAt: toTimestamp('2026-11-01') }),
  buildPhoto({
    id: 'after',
    treatmentId: 'visit',
    kind: 'after',
    zoneId: 'forehead',
    takenAt: toTimestamp('2026-11-15'),
  }),
];
