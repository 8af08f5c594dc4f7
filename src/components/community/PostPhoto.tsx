import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/components/common/PhotoImage';
import { Touchable } from '@/components/common/Touchable';
import { PhotoViewer } from '@/components/form/PhotoViewer';
import { radii } from '@/theme';

interface PostPhotoProps {
  photoKey: string;
  authorName: string;
}

export function PostPhoto({ photoKey, authorName }: PostPhotoProps): ReactElement {
  const [isViewing, setIsViewing] = useState(false);
  const photo = { fileName: null, key: photoKey };
  return (
    <>
      <Touchable aria-label={`View photo by ${authorName}`} onPress={() => setIsViewing(true)}>
        <PhotoImage photo={photo} accessibilityLabel="" style={styles.photo} />
      </Touchable>
      {isViewing && <PhotoViewer photos={[photo]} onDismiss={() => setIsViewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.thumbnail },
});
