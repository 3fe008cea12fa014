import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { useCommit } from '@/components/commit/useCommit';
import { Banner } from '@/components/ui/Banner';
import { Deferred } from '@/components/ui/Deferred';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { StackHeader } from '@/components/ui/Header';
import { navigateBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { hasDraftChanged, type VisitDraft } from '@/engine/draft/draft';
import { getMaxDate } from '@/engine/draft/validateDraft';
import { useServices } from '@/services/ServicesContext';
import type { FormStart } from '@/state/formSelectors';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectToday } from '@/state/selectors';
import { saveVisit } from '@/state/visitThunks';

import { DetailsStep } from './DetailsStep';
import { DraftFormContext, useDraftForm } from './DraftForm';
import { createErrorScroller } from './errorScroller';
import { FormFooter } from './FormFooter';
import { useCreateDraftForm } from './useCreateDraftForm';
import { VisitStep } from './VisitStep';
import { ZonesStep } from './ZonesStep';

function DraftGuard(props: { initialDraft: VisitDraft; isSaved: boolean }): ReactElement {
  const { control } = useDraftForm();
  const isChanged = useWatch({
    control,
    compute: (draft) => hasDraftChanged(props.initialDraft, draft),
  });
  return <DiscardGuard hasChanges={isChanged && !props.isSaved} />;
}

export function TreatmentForm({ initialDraft, original, notice }: FormStart): ReactElement {
  const { system } = useServices();
  const locale = useAppSelector(selectLocale);
  const maxDate = getMaxDate(useAppSelector(selectToday), original);
  // Fixed for the life of the form, so that a repeated Save writes the same visit.
  const [visitId] = useState(() => original?.id ?? system.createId());
  const [isSaved, setIsSaved] = useState(false);
  const { form, handleSubmit } = useCreateDraftForm(initialDraft, { locale, maxDate });
  const { commit, isPending, errorMessage } = useCommit({
    onPremiumRequired: () => router.navigate('/paywall'),
  });
  const [{ scrollRef, scrollToError, ...layouts }] = useState(createErrorScroller);

  // Navigates after the render in which the guard was released.
  useEffect(() => {
    if (!isSaved) return;
    playSuccessHaptic();
    if (original) navigateBack();
    else router.replace(`/visit/${visitId}`);
  }, [isSaved, original, visitId]);

  async function saveDraft(draft: VisitDraft): Promise<void> {
    const isUnchangedEdit = original !== undefined && !hasDraftChanged(initialDraft, draft);
    if (isUnchangedEdit || (await commit(saveVisit(visitId, draft)))) setIsSaved(true);
  }

  function submitForm(): void {
    Keyboard.dismiss();
    handleSubmit(saveDraft, scrollToError)();
  }

  return (
    <DraftFormContext value={form}>
      <Screen
        hasTextFields
        scrollRef={scrollRef}
        header={<StackHeader isClosable title={original ? 'Edit visit' : 'Log treatment'} />}
        footer={
          <FormFooter
            isSaving={isPending || isSaved}
            errorMessage={errorMessage}
            onSave={submitForm}
          />
        }
      >
        {notice !== undefined && <Banner message={notice} />}
        <VisitStep maxDate={maxDate} canScan={!original} />
        <View onLayout={layouts.recordZonesLayout}>
          <ZonesStep />
        </View>
        <View onLayout={layouts.recordDetailsLayout}>
          <Deferred>
            <DetailsStep onRowLayout={layouts.recordRowOffset} />
          </Deferred>
        </View>
      </Screen>
      <DraftGuard initialDraft={initialDraft} isSaved={isSaved} />
    </DraftFormContext>
  );
}
