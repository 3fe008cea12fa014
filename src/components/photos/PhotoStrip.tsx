import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';
import { describePhoto, type VisitPhoto } from '@/engine/photos';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';

import { StoredImage } from './StoredImage';

const ITEM_WIDTH = 56;
const ITEM_HEIGHT = 66;
const RING_WIDTH = 2;

interface PhotoStripProps {
  label: string;
  photos: readonly VisitPhoto[];
  selectedId: string;
  onSelect(photo: VisitPhoto): void;
}

/** A virtualized row of thumbnails that keeps the selected one in view. */
export function PhotoStrip({ label, photos, selectedId, onSelect }: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const locale = useAppSelector(selectLocale);
  const visibleCount = Math.floor((useWindowDimensions().width - SPACING.lg) / ITEM_WIDTH);
  const selectedIndex = photos.findIndex(({ id }) => id === selectedId);
  const centeredIndex = selectedIndex - Math.floor(visibleCount / 2);
  const firstVisibleIndex = Math.max(0, Math.min(centeredIndex, photos.length - visibleCount));
  const listRef = useRef<FlatList>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: firstVisibleIndex * ITEM_WIDTH });
  }, [firstVisibleIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      data={photos}
      extraData={selectedId}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      initialScrollIndex={firstVisibleIndex}
      initialNumToRender={visibleCount + 2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: photo }) => (
        <Touchable
          role="radio"
          aria-label={describePhoto(photo, locale)}
          aria-checked={photo.id === selectedId}
          onPress={() => onSelect(photo)}
          style={[styles.item, photo.id === selectedId && styles.selected]}
        >
          <StoredImage path={photo.fileUri} isThumbnail style={styles.image} />
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  item: {
    width: ITEM_WIDTH,
    height: ITEM_HEIGHT,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: colors.background,
    borderRadius: RADII.tile + 2 * RING_WIDTH,
  },
  selected: { borderColor: colors.accent },
  image: { flex: 1, borderRadius: RADII.tile },
}));
