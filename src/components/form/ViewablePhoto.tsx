import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/components/common/PhotoImage';
import { Touchable } from '@/components/common/Touchable';
import type { Photo } from '@/lib/photo';
import { radii } from '@/theme';

import { PhotoViewer } from './PhotoViewer';

interface ViewablePhotoProps {
  photo: Photo;
  accessibilityLabel: string;
  aspectRatio: number;
}

/** A photo as wide as its parent. A tap opens it at full size. */
export function ViewablePhoto({
  photo,
  accessibilityLabel,
  aspectRatio,
}: ViewablePhotoProps): ReactElement {
  const [isViewing, setIsViewing] = useState(false);
  return (
    <>
      <Touchable aria-label={accessibilityLabel} onPress={() => setIsViewing(true)}>
        <PhotoImage photo={photo} accessibilityLabel="" style={[styles.photo, { aspectRatio }]} />
      </Touchable>
      {isViewing && <PhotoViewer photos={[photo]} onDismiss={() => setIsViewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.thumbnail },
});
