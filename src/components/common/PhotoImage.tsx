import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';

import { usePhotoSource } from '@/hooks/usePhotoSource';
import type { Photo } from '@/lib/photo';
import { tones } from '@/theme';

interface PhotoImageProps {
  photo: Photo;
  accessibilityLabel: string;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
}

/** Cached in memory only, so that no photo outlives a sign-out in the image library's disk cache. */
export function PhotoImage({
  photo,
  accessibilityLabel,
  contentFit = 'cover',
  style,
}: PhotoImageProps): ReactElement {
  const source = usePhotoSource(photo);
  return (
    <Image
      source={source}
      cachePolicy="memory"
      recyclingKey={photo.fileName ?? photo.key}
      accessibilityLabel={accessibilityLabel}
      contentFit={contentFit}
      style={[contentFit === 'cover' && styles.placeholder, style]}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { backgroundColor: tones.neutral.background },
});
