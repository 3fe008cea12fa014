import { hasRecords, listImagePaths, parseDocument, serializeDocument } from './document';
import { readVersion1Fixture } from '../../test/backupFiles';
import { buildDocument, buildPhoto, buildProvider, buildTreatment } from '../../test/builders';
import { buildLogOfSize } from '../../test/buildLargeLog';

const parseFields = (fields) => parseDocument(JSON.stringify(buildDocument(fields)));

describe('parseDocument', () => {
  it('opens the version 1 fixture without losing a field', () => {
    const json = new TextDecoder().decode(readVersion1Fixture('document.json'));

    expect(parseDocument(json)).toEqual({ ok: true, document: JSON.parse(json) });
  });

  it.each(['', '{"schemaVersion":1,"settings":', 'null', '[]', '{"schemaVersion":1}'])(
    'reports %j as invalid',
    (json) => {
      expect(parseDocument(json)).toEqual({ ok: false, fault: 'invalid' });
    },
  );

  it.each([
    ['a date that does not exist', { date: '2027-02-30' }],
    ['a negative price', { zones: [{ priceCents: -1 }] }],
    ['an unknown zone', { zones: ['elbow'] }],
    ['an image path outside the private directory', { receiptImageUri: '../receipt.jpg' }],
  ])('reports %s as invalid', (_description, treatment) => {
    expect(parseFields({ treatments: [buildTreatment(treatment)] }).fault).toBe('invalid');
  });

  it('reports a newer schema whatever its shape', () => {
    expect(parseDocument('{"schemaVersion":2}')).toEqual({ ok: false, fault: 'newerSchema' });
  });

  it.each([
    ['an unknown provider', { treatments: [buildTreatment({ providerId: 'unknown' })] }],
    ['an unknown product', { treatments: [buildTreatment({ zones: [{ productId: 'unknown' }] })] }],
    ['a record without a visit', { zoneTreatments: buildTreatment().zones }],
    ['a photo without a visit', { photos: [buildPhoto({ treatmentId: 'unknown' })] }],
    ['a duplicate id', { providers: [buildProvider({ id: 'a' }), buildProvider({ id: 'a' })] }],
  ])('reports %s as broken references', (_description, fields) => {
    expect(parseFields(fields).fault).toBe('brokenReferences');
  });
});

describe('serializeDocument', () => {
  it('accepts 1,799,500 bytes of records', () => {
    expect(serializeDocument(buildDocument(buildLogOfSize(1_799_500)))).not.toBeNull();
  });

  it('refuses one byte more', () => {
    expect(serializeDocument(buildDocument(buildLogOfSize(1_799_501)))).toBeNull();
  });

  it('counts UTF-8 bytes, not characters', () => {
    const providers = [buildProvider({ id: '顔'.repeat(700_000) })];

    expect(serializeDocument(buildDocument({ providers }))).toBeNull();
  });

  it('stays within 1,800,000 bytes when every setting has a value', () => {
    const { settings } = JSON.parse(new TextDecoder().decode(readVersion1Fixture('document.json')));

    const json = serializeDocument(buildDocument({ ...buildLogOfSize(1_799_500), settings }));

    expect(json.length).toBeLessThanOrEqual(1_800_000);
  });
});

it('lists the paths of photos and receipts', () => {
  const document = buildDocument({
    treatments: [buildTreatment({ id: 'visit', receiptImageUri: 'images/receipt.jpg' })],
    photos: [buildPhoto({ id: 'photo', treatmentId: 'visit' })],
  });

  expect(listImagePaths(document)).toEqual(['images/photo.jpg', 'images/receipt.jpg']);
});

it('counts a provider without visits as a record', () => {
  expect(hasRecords(buildDocument({ providers: [buildProvider()] }))).toBe(true);
});

it('does not count settings as records', () => {
  expect(hasRecords(buildDocument({ settings: { currency: 'EUR' } }))).toBe(false);
});
