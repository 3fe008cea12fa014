import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { StackHeader } from '@/components/ui/Header';
import type { Option } from '@/components/ui/option';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';
import { formatDate } from '@/engine/format';
import {
  describePhoto,
  formatPhotoTiming,
  getPhotoDate,
  PHOTO_KIND_LABELS,
  type VisitPhoto,
} from '@/engine/photos';
import { replacePairSide, type PairSide, type PhotoPair } from '@/engine/photoTimeline';
import { useAppSelector } from '@/state/hooks';
import { selectVisitPhotos } from '@/state/photoSelectors';
import { selectLocale } from '@/state/selectors';

import { CompareSlider } from './CompareSlider';
import { viewportStyle } from './photoLayout';
import { PhotoStrip } from './PhotoStrip';
import { StoredImage } from './StoredImage';

type CompareMode = 'slider' | 'sideBySide';

const MODE_OPTIONS: Option<CompareMode>[] = [
  { value: 'slider', label: 'Slider' },
  { value: 'sideBySide', label: 'Side by side' },
];

const SIDE_LABELS: Record<PairSide, string> = { left: 'Left photo', right: 'Right photo' };

/** Of the window's width. Taller frames would crop the sides of a face. */
const SIDE_BY_SIDE_HEIGHT_RATIO = 0.8;

function SideBySide({ pair: [left, right] }: { pair: PhotoPair }): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().width * SIDE_BY_SIDE_HEIGHT_RATIO;
  return (
    <Column justify="center" style={viewportStyle}>
      <Row gap="sm" align="stretch" style={[styles.halves, { maxHeight }]}>
        <StoredImage path={left.fileUri} style={styles.half} />
        <StoredImage path={right.fileUri} style={styles.half} />
      </Row>
    </Column>
  );
}

interface SideCaptionProps {
  side: PairSide;
  photo: VisitPhoto;
  isSelected: boolean;
  onSelect(side: PairSide): void;
}

function SideCaption({ side, photo, isSelected, onSelect }: SideCaptionProps): ReactElement {
  const styles = useStyles();
  const locale = useAppSelector(selectLocale);
  return (
    <Touchable
      role="radio"
      aria-label={`${SIDE_LABELS[side]}: ${describePhoto(photo, locale)}`}
      aria-checked={isSelected}
      onPress={() => onSelect(side)}
      style={[styles.caption, isSelected && styles.selectedCaption]}
    >
      <Text variant="overline" tone="accent">
        {PHOTO_KIND_LABELS[photo.kind]}
      </Text>
      <Text variant="bodyStrong">{formatDate(getPhotoDate(photo), locale)}</Text>
      <Text variant="caption" tone="subtle">
        {formatPhotoTiming(photo)}
      </Text>
    </Touchable>
  );
}

/** The strip below the captions replaces the photo whose caption is selected. */
export function PhotoComparison({ initialPair }: { initialPair: PhotoPair }): ReactElement {
  const photos = useAppSelector(selectVisitPhotos);
  const [pair, setPair] = useState(initialPair);
  const [mode, setMode] = useState<CompareMode>('slider');
  const [side, setSide] = useState<PairSide>('right');
  const [left, right] = pair;

  return (
    <Screen header={<StackHeader title="Compare" />}>
      <SegmentedControl<CompareMode>
        label="Layout"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {mode === 'slider' ? <CompareSlider pair={pair} /> : <SideBySide pair={pair} />}
      <Row role="radiogroup" aria-label="Photo to replace" gap="sm" align="stretch">
        <SideCaption side="left" photo={left} isSelected={side === 'left'} onSelect={setSide} />
        <SideCaption side="right" photo={right} isSelected={side === 'right'} onSelect={setSide} />
      </Row>
      <PhotoStrip
        key={side}
        label={SIDE_LABELS[side]}
        photos={photos}
        selectedId={side === 'left' ? left.id : right.id}
        onSelect={(photo) => setPair(replacePairSide(pair, side, photo))}
      />
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  halves: { flexGrow: 1 },
  half: { flex: 1, borderRadius: RADII.card },
  caption: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCaption: { borderColor: colors.accent },
}));
