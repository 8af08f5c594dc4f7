import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Field, type FieldProps } from '@/components/common/Field';
import { inputFrameStyles } from '@/components/common/inputFrameStyles';
import { Notice } from '@/components/common/Notice';
import { OptionSheet } from '@/components/common/OptionSheet';
import { PhotoImage } from '@/components/common/PhotoImage';
import { Touchable } from '@/components/common/Touchable';
import { usePhotoPicking } from '@/hooks/form/usePhotoPicking';
import { useServices } from '@/hooks/useServices';
import { MAX_PHOTO_COUNT, type Photo } from '@/lib/photo';
import { colors, radii, spacing } from '@/theme';

import { AddingPhotoDialog } from './AddingPhotoDialog';
import { PhotoViewer } from './PhotoViewer';

const TILE_SIZE = 80;

const SOURCE_OPTIONS = [
  { value: 'camera', label: 'Take a photo', icon: CameraIcon },
  { value: 'library', label: 'Choose from library', icon: ImagesIcon },
] as const;

const PROBLEM_MESSAGES = {
  cameraDenied:
    'Shoalbook isn’t allowed to use the camera. You can still choose from your library.',
  storageFull: 'Couldn’t keep that photo. Free up some space and try again.',
  unreadable: 'Couldn’t open that photo. Try another one.',
};

interface PhotoFieldProps extends FieldProps {
  photos: readonly Photo[];
  onChange: (photos: Photo[]) => void;
  maxCount?: number;
  /** Whether a pick is running. A dialog covers the form meanwhile. */
  onBusyChange?: (isBusy: boolean) => void;
  /** Follows the tiles in their wrapping row. */
  children?: ReactNode;
}

export function PhotoField({
  photos,
  onChange,
  maxCount = MAX_PHOTO_COUNT,
  onBusyChange,
  children,
  ...fieldProps
}: PhotoFieldProps): ReactElement {
  const { adapters, toasts } = useServices();
  const { isBusy, problem, pickPhotos, cancelPick } = usePhotoPicking({
    fieldName: fieldProps.label ?? 'Photos',
    photos,
    maxCount,
    onChange,
    onBusyChange,
  });
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  // The file stays until the next start, because discarding the form brings the photo back.
  const removePhoto = (index: number): void =>
    onChange(photos.filter((_, photoIndex) => photoIndex !== index));
  const openSettings = (): void => void adapters.system.openSettings().catch(toasts.showError);

  return (
    <Field {...fieldProps}>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <View key={photo.fileName ?? photo.key}>
            <Touchable aria-label={`View photo ${index + 1}`} onPress={() => setViewedIndex(index)}>
              <PhotoImage photo={photo} accessibilityLabel="" style={styles.photo} />
            </Touchable>
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              hitSlop={spacing.sm}
              onPress={() => removePhoto(index)}
              style={styles.remove}
            >
              <XIcon size={13} color={colors.surface} weight="bold" />
            </Touchable>
          </View>
        ))}
        {photos.length < maxCount && (
          <Touchable
            aria-label="Add photo"
            aria-busy={isBusy}
            disabled={isBusy}
            onPress={() => setIsChoosingSource(true)}
            style={[styles.add, fieldProps.error !== undefined && inputFrameStyles.invalid]}
          >
            <CameraIcon size={24} color={colors.textSecondary} />
            <Caption maxFontSizeMultiplier={1.4}>
              {maxCount === 1 ? 'Photo' : `${photos.length}/${maxCount}`}
            </Caption>
          </Touchable>
        )}
        {children}
      </View>
      {problem !== null && (
        <Notice
          tone="warning"
          icon={CameraSlashIcon}
          message={PROBLEM_MESSAGES[problem]}
          action={
            problem === 'cameraDenied'
              ? { label: 'Open Settings', onPress: openSettings }
              : undefined
          }
        />
      )}
      {isChoosingSource && (
        <OptionSheet
          title="Add a photo"
          options={SOURCE_OPTIONS}
          onSelect={pickPhotos}
          onDismiss={() => setIsChoosingSource(false)}
        />
      )}
      {isBusy && <AddingPhotoDialog onCancel={cancelPick} />}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onRemove={removePhoto}
          onDismiss={() => setViewedIndex(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.thumbnail },
  remove: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  add: {
    width: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.switchTrack,
    borderRadius: radii.thumbnail,
  },
});
