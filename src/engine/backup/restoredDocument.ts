import type { LogDocument } from '@/types/document';
import type { Settings } from '@/types/settings';

/**
 * `storedPaths` maps an image's path in the backup to its path on this device. A photo or receipt
 * without one is left out. Settings that describe the device come from `deviceSettings`.
 */
export function buildRestoredDocument(
  backup: LogDocument,
  storedPaths: ReadonlyMap<string, string>,
  deviceSettings: Settings,
): LogDocument {
  return {
    ...backup,
    settings: {
      ...backup.settings,
      appLockEnabled: deviceSettings.appLockEnabled,
      hibernationNoticeSeenAt: deviceSettings.hibernationNoticeSeenAt,
      disclaimerAcceptedAt:
        deviceSettings.disclaimerAcceptedAt ?? backup.settings.disclaimerAcceptedAt,
    },
    treatments: backup.treatments.map((treatment) => ({
      ...treatment,
      receiptImageUri: storedPaths.get(treatment.receiptImageUri ?? '') ?? null,
    })),
    photos: backup.photos.flatMap((photo) => {
      const fileUri = storedPaths.get(photo.fileUri);
      return fileUri === undefined ? [] : { ...photo, fileUri };
    }),
  };
}
