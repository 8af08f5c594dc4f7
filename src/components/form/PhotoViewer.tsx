import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { FullScreenModal } from '@/components/common/FullScreenModal';
import { IconButton } from '@/components/common/IconButton';
import type { Photo } from '@/lib/photo';
import { colors, spacing, tones } from '@/theme';

import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: readonly Photo[];
  initialIndex?: number;
  onDismiss: () => void;
  /** Adds a Remove button. Called after `onDismiss`. */
  onRemove?: (index: number) => void;
}

/** Shows photos at full size, one to a page. Open while it is mounted. */
export function PhotoViewer({
  photos,
  initialIndex = 0,
  onDismiss,
  onRemove,
}: PhotoViewerProps): ReactElement {
  const pagerRef = useRef<ScrollView>(null);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  useEffect(() => Keyboard.dismiss(), []);

  function showPage(pageIndex: number): void {
    setIndex(pageIndex);
    pagerRef.current?.scrollTo({ x: pageIndex * pageSize.width, animated: false });
  }

  const hasSeveral = photos.length > 1;
  return (
    <FullScreenModal
      title={hasSeveral ? `Photo ${index + 1} of ${photos.length}` : 'Photo'}
      isScrollable={false}
      onDismiss={onDismiss}
      headerAction={
        onRemove && (
          <IconButton
            icon={TrashIcon}
            label="Remove this photo"
            color={tones.danger.foreground}
            onPress={() => {
              onDismiss();
              onRemove(index);
            }}
          />
        )
      }
      footer={
        hasSeveral && (
          <View style={styles.controls}>
            <IconButton
              icon={CaretLeftIcon}
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => showPage(index - 1)}
            />
            <IconButton
              icon={CaretRightIcon}
              label="Next photo"
              isDisabled={index === photos.length - 1}
              onPress={() => showPage(index + 1)}
            />
          </View>
        )
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        scrollEnabled={hasSeveral && !isZoomed}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.pager}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
        onContentSizeChange={() => showPage(index)}
        onMomentumScrollEnd={({ nativeEvent }) =>
          setIndex(Math.round(nativeEvent.contentOffset.x / pageSize.width))
        }
      >
        {photos.map((photo, photoIndex) => (
          <ZoomablePhoto
            key={photo.fileName ?? photo.key}
            photo={photo}
            accessibilityLabel={`Photo ${photoIndex + 1} at full size`}
            frame={pageSize}
            isVisible={photoIndex === index}
            onZoomChange={setIsZoomed}
          />
        ))}
      </ScrollView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  pager: { backgroundColor: colors.text },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
});
