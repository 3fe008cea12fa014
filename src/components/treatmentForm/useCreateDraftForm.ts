import { useMemo, useRef } from 'react';
import { useFieldArray, useForm, type UseFormHandleSubmit } from 'react-hook-form';

import { createResolver } from '@/components/hooks/createResolver';
import type { VisitDraft } from '@/engine/draft/draft';
import { fillLotNumbers } from '@/engine/draft/rows';
import { validateDraft, type DraftRules } from '@/engine/draft/validateDraft';

import type { DraftForm } from './DraftForm';

export function useCreateDraftForm(
  initialDraft: VisitDraft,
  rules: DraftRules,
): { form: DraftForm; handleSubmit: UseFormHandleSubmit<VisitDraft> } {
  const { control, getValues, setValue, trigger, clearErrors, handleSubmit } = useForm({
    defaultValues: initialDraft,
    resolver: createResolver((draft: VisitDraft) => validateDraft(draft, rules)),
    mode: 'onTouched',
  });
  const { replace: replaceRows } = useFieldArray({ control, name: 'rows' });
  const typedLotIndex = useRef<number | null>(null);
  const isSubmitted = useRef(false);
  const { locale } = rules;

  const form = useMemo<DraftForm>(() => {
    const updateDraft: DraftForm['updateDraft'] = (change) => {
      const draft = getValues();
      const rowIndex = typedLotIndex.current;
      typedLotIndex.current = null;
      const filledRows = rowIndex === null ? draft.rows : fillLotNumbers(draft.rows, rowIndex);
      const format = { currency: draft.currency, locale };
      const { rows = filledRows, ...fields } = change({ ...draft, rows: filledRows }, format);
      for (const name of Object.keys(fields) as (keyof typeof fields)[]) {
        const value = fields[name];
        if (value !== undefined && value !== draft[name]) setValue(name, value);
      }
      if (rows !== draft.rows) replaceRows(rows);
      // Errors are stored by row index, which a change can shift.
      if (isSubmitted.current) trigger();
      else clearErrors();
    };
    return {
      control,
      updateDraft,
      setTypedLotIndex(rowIndex) {
        typedLotIndex.current = rowIndex;
      },
      applyTypedLot: () => updateDraft(() => ({})),
    };
  }, [control, getValues, setValue, replaceRows, trigger, clearErrors, locale]);

  return {
    form,
    handleSubmit: (onValid, onInvalid) => () => {
      // Save does not blur the focused field.
      form.applyTypedLot();
      isSubmitted.current = true;
      return handleSubmit(onValid, onInvalid)();
    },
  };
}
