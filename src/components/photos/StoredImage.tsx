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
  contentFit?: 'cover' | 'contain';
  /** Reduces the missing-file placeholder to its icon. */
  isThumbnail?: boolean;
  /** Sets the size. Without it the image fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export function StoredImage({
  path,
  label,
  contentFit = 'cover',
  isThumbnail = false,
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
        contentFit={contentFit}
        // The default policy would copy the image into the disk cache, where it outlives deletion.
        cachePolicy="memory"
        recyclingKey={path}
        draggable={false}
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
