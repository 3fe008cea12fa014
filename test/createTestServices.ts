import { listImagePaths } from '@/engine/document';
import { DOCUMENT_KEY, ENTITLEMENT_KEY } from '@/state/storageKeys';

import { buildDocument, TODAY } from './builders';
import { createFakeReceiptReader } from './fakeReceiptReader';
import { createFakeServices } from '../dev/createFakeServices';

function createFakeSystem(now, locale) {
  let currentNow = now;
  let idCount = 0;
  return {
    getNow: () => new Date(currentNow),
    setNow(nextNow) {
      currentNow = nextNow;
    },
    getLocale: () => ({ languageTag: locale, regionCode: locale.slice(-2), currencyCode: 'USD' }),
    createId: () => `id-${++idCount}`,
    openSettings: jest.fn(async () => {}),
  };
}

/**
 * Stand-ins for a phone whose storage holds `buildDocument(documentFields)` and its images.
 * `now` is local time unless it ends with Z.
 */
export function createTestServices({
  now = `${TODAY}T12:00:00`,
  locale = 'en-US',
  isPremium = false,
  isFreshInstall = false,
  ...documentFields
} = {}) {
  const services = {
    ...createFakeServices(createFakeSystem(now, locale)),
    datePicker: { kind: 'dialog', openDialog: jest.fn() },
    receiptReader: createFakeReceiptReader(),
  };
  if (!isFreshInstall) {
    const document = buildDocument(documentFields);
    services.storage.values.set(DOCUMENT_KEY, JSON.stringify(document));
    for (const path of listImagePaths(document)) {
      services.files.privateFiles.set(path, new TextEncoder().encode(path));
    }
  }
  if (isPremium) {
    services.billing.grantPremium();
    const entitlement = { ...services.billing.entitlement, checkedAt: new Date(now).toISOString() };
    services.storage.values.set(ENTITLEMENT_KEY, JSON.stringify(entitlement));
  }
  return services;
}

export function readStoredDocument(services) {
  return JSON.parse(services.storage.values.get(DOCUMENT_KEY));
}
