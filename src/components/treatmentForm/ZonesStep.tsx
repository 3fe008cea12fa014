import { router } from 'expo-router';
import { memo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FaceMap } from '@/components/faceMap/FaceMap';
import { FaceViewControl } from '@/components/faceMap/FaceViewControl';
import { ProfileBanner } from '@/components/faceMap/ProfileBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldFrame';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { listSelectedZoneIds, toggleZone } from '@/engine/draft/rows';
import { NO_ZONE_MESSAGE } from '@/engine/draft/validateDraft';
import { isProfileZone } from '@/engine/zones';
import { useAppSelector } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';
import type { FaceView, ZoneId } from '@/types/zone';

import { useDraftForm } from './DraftForm';
import { StepSection } from './StepSection';
import { ZoneChecklist } from './ZoneChecklist';

const MAX_MAP_WIDTH = 300;

function NoZoneError(): ReactNode {
  const { control } = useDraftForm();
  const { isSubmitted } = useFormState({ control });
  const hasRows = useWatch({ control, name: 'rows', compute: (rows) => rows.length > 0 });
  return <FieldError message={isSubmitted && !hasRows ? NO_ZONE_MESSAGE : null} />;
}

export const ZonesStep = memo(function ZonesStep(): ReactElement {
  const { control, updateDraft } = useDraftForm();
  const selectedZoneIds = useWatch({ control, name: 'rows', compute: listSelectedZoneIds });
  const canSelectProfile = useAppSelector((state) => selectAccess(state).canSelectProfileZones);
  const [view, setView] = useState<FaceView>('front');
  const [isListOpen, setIsListOpen] = useState(false);
  const isPaywallRequested = useRef(false);
  const cardWidth = useWindowDimensions().width - 2 * SPACING.gutter;

  function toggleDraftZone(zoneId: ZoneId): void {
    playSelectionHaptic();
    updateDraft(({ rows }, format) => ({ rows: toggleZone(rows, zoneId, format) }));
  }

  function toggleFromMap(zoneId: ZoneId): void {
    if (view === 'front' || canSelectProfile) toggleDraftZone(zoneId);
    else router.navigate('/paywall');
  }

  function toggleFromList(zoneId: ZoneId): void {
    isPaywallRequested.current =
      !canSelectProfile && isProfileZone(zoneId) && !selectedZoneIds.includes(zoneId);
    if (isPaywallRequested.current) setIsListOpen(false);
    else toggleDraftZone(zoneId);
  }

  function openRequestedPaywall(): void {
    if (isPaywallRequested.current) router.navigate('/paywall');
    isPaywallRequested.current = false;
  }

  return (
    <StepSection
      stepNumber={2}
      title="Zones"
      action={
        <TextButton label="Choose from list" icon="list" onPress={() => setIsListOpen(true)} />
      }
    >
      <NoZoneError />
      <Card style={styles.card}>
        <FaceViewControl value={view} onChange={setView} />
        <ProfileBanner view={view} />
        <FaceMap
          view={view}
          width={Math.min(MAX_MAP_WIDTH, cardWidth)}
          appearances={new Map(selectedZoneIds.map((zoneId) => [zoneId, 'selected']))}
          defaultAppearance="selectable"
          onZonePress={toggleFromMap}
        />
      </Card>
      <Sheet
        isTall
        title="Zones"
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        onClosed={openRequestedPaywall}
        footer={<Button label="Done" onPress={() => setIsListOpen(false)} />}
      >
        <ZoneChecklist selectedZoneIds={selectedZoneIds} onToggle={toggleFromList} />
      </Sheet>
    </StepSection>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingBottom: SPACING.sm, gap: SPACING.sm },
});
