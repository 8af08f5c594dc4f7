import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/common/PhotoImage';
import { Touchable } from '@/components/common/Touchable';
import { PhotoViewer } from '@/components/form/PhotoViewer';
import { radii, spacing } from '@/theme';

export function ReportPhotos({ photoKeys }: { photoKeys: readonly string[] }): ReactElement {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photos = photoKeys.map((key) => ({ key, fileName: null }));
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.key}
          aria-label={`View photo ${index + 1}`}
          onPress={() => setViewedIndex(index)}
          style={styles.tile}
        >
          <PhotoImage photo={photo} accessibilityLabel="" style={styles.photo} />
        </Touchable>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onDismiss={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: { flexBasis: '45%', flexGrow: 1 },
  photo: { width: '100%', height: 140, borderRadius: radii.thumbnail },
});
