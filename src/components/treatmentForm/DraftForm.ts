import { createContext, useContext } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { NumberFormat, VisitDraft } from '@/engine/draft/draft';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';

/** Its identity is stable, so that typing re-renders only the components that watch the field. */
export interface DraftForm {
  control: Control<VisitDraft>;
  /** Applies a change that affects several fields or the list of rows. */
  updateDraft(change: (draft: VisitDraft, format: NumberFormat) => Partial<VisitDraft>): void;
  /** Notes the row whose lot number is being typed, for `applyTypedLot`. */
  setTypedLotIndex(rowIndex: number): void;
  /** Copies the lot number just typed to its product's other rows, as `updateDraft` also does. */
  applyTypedLot(): void;
}

export const DraftFormContext = createContext<DraftForm | null>(null);

export function useDraftForm(): DraftForm {
  const form = useContext(DraftFormContext);
  if (!form) throw new Error('useDraftForm requires a DraftFormContext provider');
  return form;
}

export function useNumberFormat(): NumberFormat {
  const { control } = useDraftForm();
  return {
    currency: useWatch({ control, name: 'currency' }),
    locale: useAppSelector(selectLocale),
  };
}
