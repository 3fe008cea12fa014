import { readStoredDocument } from './createTestServices';

export function readZoneTreatments(services) {
  return readStoredDocument(services).zoneTreatments;
}

/** The dates of the pending notifications, soonest first. */
export function listReminderDates(services) {
  return services.notifications.pending.map(({ date }) => date);
}

export function listStoredZoneIds(services) {
  return readZoneTreatments(services).map((record) => record.zoneId);
}
