import { toNestErrors } from '@hookform/resolvers';
import type { FieldValues, Resolver } from 'react-hook-form';

/**
 * Adapts an engine validator, which returns messages by field path, to react-hook-form. The
 * package's schema resolvers are CommonJS and would bundle valibot and react-hook-form twice.
 */
export function createResolver<Values extends FieldValues>(
  validate: (values: Values) => ReadonlyMap<string, string>,
): Resolver<Values> {
  return (values, _context, options) => {
    const errors = [...validate(values)].map(([path, message]) => [
      path,
      { type: 'validate', message },
    ]);
    if (errors.length === 0) return { values, errors: {} };
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}
