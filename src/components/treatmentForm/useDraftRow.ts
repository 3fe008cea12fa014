import { useFormState, useWatch } from 'react-hook-form';

import type { DraftRow } from '@/engine/draft/draft';

import { useDraftForm } from './DraftForm';

interface DraftRowState {
  /** Undefined for the one render in which a removed row is still mounted. */
  row: DraftRow | undefined;
  getError(fieldName: keyof DraftRow): string | undefined;
  removeRow(): void;
}

export function useDraftRow(index: number): DraftRowState {
  const { control, updateDraft } = useDraftForm();
  const row = useWatch({ control, name: 'rows', compute: (rows) => rows[index] });
  const { errors } = useFormState({ control, name: `rows.${index}` });
  return {
    row,
    getError: (fieldName) => errors.rows?.[index]?.[fieldName]?.message,
    removeRow: () =>
      updateDraft(({ rows }) => ({ rows: rows.filter((_, rowIndex) => rowIndex !== index) })),
  };
}
