import * as v from 'valibot';

import { createProviderInputSchema, getProviderNameError } from './providers';
import { buildProvider } from '../../test/builders';

describe('getProviderNameError', () => {
  it('accepts 80 characters with surrounding whitespace', () => {
    expect(getProviderNameError(` ${'a'.repeat(80)} `)).toBeNull();
  });

  it('refuses 81 characters', () => {
    expect(getProviderNameError('a'.repeat(81))).toBe('Use 80 characters or fewer.');
  });

  it('refuses whitespace alone', () => {
    expect(getProviderNameError(' \n')).toBe('Enter a name.');
  });
});

describe('createProviderInputSchema', () => {
  const providers = [buildProvider({ id: 'stored', name: 'Clínica Sol' })];
  const parseInput = (providerId, fields) =>
    v.safeParse(createProviderInputSchema(providers, providerId), {
      name: 'Halcyon',
      clinic: '',
      notes: '',
      ...fields,
    });

  it('turns blank optional fields into null', () => {
    expect(parseInput('new', { clinic: ' ', notes: '\n' }).output).toEqual({
      name: 'Halcyon',
      clinic: null,
      notes: null,
    });
  });

  it('refuses the name of another provider, ignoring case and accents', () => {
    expect(parseInput('new', { name: 'clinica sol' }).success).toBe(false);
  });

  it('accepts the name that the edited provider already has', () => {
    expect(parseInput('stored', { name: 'clinica sol' }).success).toBe(true);
  });

  it.each([
    ['clinic', 81, 'Use 80 characters or fewer.'],
    ['notes', 2001, 'Use 2000 characters or fewer.'],
  ])('refuses %s of %i characters', (fieldName, length, message) => {
    expect(parseInput('new', { [fieldName]: 'a'.repeat(length) }).issues).toMatchObject([
      { message },
    ]);
  });
});
