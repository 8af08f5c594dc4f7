import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { PhotoField } from '@/components/form/PhotoField';
import { usePostComposer } from '@/hooks/community/usePostComposer';
import { useProfile } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { getBodyLength } from '@/lib/feedPostForm';

import { CharacterCounter } from './CharacterCounter';

const MESSAGES_BY_CODE = {
  unreachable: 'Can’t reach Shoalbook. Your post is kept here: try again when you have signal.',
  invalid_image: 'That photo couldn’t be read. Remove it or choose another.',
  photo_missing: 'The photo didn’t arrive. Tap Post to send it again.',
};

export function ComposerScreen(): ReactElement {
  const { displayName } = useProfile();
  const { form, isRestored, isSending, error, submitPost, deleteDraft } = usePostComposer();
  const [body, photos] = useWatch({ control: form.control, name: ['body', 'photos'] });
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const bodyLength = getBodyLength(body);
  const guard = useDiscardGuard(bodyLength > 0 || photos.length > 0);

  function openFeed(): void {
    guard.allowExit();
    router.dismissTo('/community');
  }

  function discardPost(): void {
    void deleteDraft();
    guard.confirmExit();
  }

  return (
    <Screen
      title="New post"
      backKind="close"
      background="surface"
      footer={
        <>
          <ErrorNotice error={error} messagesByCode={MESSAGES_BY_CODE} />
          <CharacterCounter length={bodyLength} />
          <Button
            label="Post"
            isBusy={isSending || isAddingPhoto}
            onPress={() => submitPost(openFeed)}
          />
        </>
      }
    >
      {isRestored && (
        <Notice tone="info" icon={ClockCounterClockwiseIcon} title="We kept your unsent post" />
      )}
      <ListRow
        title={displayName}
        subtitle="Everyone on Shoalbook can see this"
        leading={<Avatar name={displayName} />}
      />
      <Controller
        control={form.control}
        name="body"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Your post"
            isLabelHidden
            placeholder="What’s happening on the water?"
            multiline
            numberOfLines={6}
            autoFocus
            readOnly={isSending}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <PhotoField
        maxCount={1}
        hint="We remove the location and time stored in a photo."
        photos={photos}
        onChange={(nextPhotos) => form.setValue('photos', nextPhotos)}
        onBusyChange={setIsAddingPhoto}
      />
      {guard.isAsking && (
        <ConfirmDialog
          title="Leave without posting?"
          message="Save it as a draft to finish it later."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={discardPost}
          onCancel={guard.cancelExit}
        >
          <Button label="Save draft" variant="secondary" onPress={guard.confirmExit} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
