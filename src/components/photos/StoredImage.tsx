import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';
import { useServices } from '@/services/ServicesContext';

interface StoredImageProps {
  /** Relative to the private directory. */
  path: string;
  /** Omit it when the surrounding control describes the image. */
  label?: string;
  /** Reduces the missing-file placeholder to its icon. */
  isThumbnail?: boolean;
  /** Decodes every pixel instead of only as many as the frame shows. */
  isZoomable?: boolean;
  /** Called with the image's width divided by its height. */
  onLoad?(aspectRatio: number): void;
  /** Sets the size. Without it the image fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** An image from the private directory, cropped to fill its frame. */
export function StoredImage({
  path,
  label,
  isThumbnail = false,
  isZoomable = false,
  onLoad,
  style = StyleSheet.absoluteFill,
}: StoredImageProps): ReactElement {
  const styles = useStyles();
  const { files } = useServices();
  const [missingPath, setMissingPath] = useState<string | null>(null);

  if (path === missingPath) {
    return (
      <View style={[styles.frame, styles.placeholder, style]}>
        <Icon name="image-outline" size={isThumbnail ? 20 : 28} tone="subtle" />
        {!isThumbnail && (
          <Text variant="caption" tone="subtle" align="center">
            Image not found
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={{ uri: files.getPrivateUri(path) }}
        accessible={label !== undefined}
        accessibilityLabel={label ?? ''}
        // The default policy would copy the image into the disk cache, where it outlives deletion.
        cachePolicy="memory"
        allowDownscaling={!isZoomable}
        recyclingKey={path}
        draggable={false}
        onLoad={({ source }) => onLoad?.(source.width / source.height)}
        onError={() => setMissingPath(path)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
}));
