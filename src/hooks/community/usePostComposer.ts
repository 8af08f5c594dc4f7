import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { hasErrorCode } from '@/lib/errors';
import { prependPost } from '@/lib/feed';
import { postDraftSchema, postFormSchema, type PostDraft } from '@/lib/feedPostForm';
import type { Photo } from '@/lib/photo';
import { sendPost, sendPostDeletion } from '@/services/api/community';
import type { PostResponse } from '@/services/api/generated';
import { uploadPhoto } from '@/services/api/media';

import { useDraft } from '../form/useDraft';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { updateFeedPages } from './postCache';

interface PostComposer {
  form: UseFormReturn<PostDraft>;
  isRestored: boolean;
  isSending: boolean;
  error: unknown;
  submitPost(onPublished: () => void): Promise<void>;
  deleteDraft(): Promise<void>;
}

export function usePostComposer(): PostComposer {
  const { client, photoDirectory, queryClient } = useAccount();
  const { adapters, toasts } = useServices();
  const draft = useDraft('post', postDraftSchema);
  const form = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: draft.restoredValues ?? { id: adapters.system.createId(), body: '', photos: [] },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void draft.saveDraft(values, values.photos),
      }),
    [draft, form],
  );

  function setPhotoKey(fileName: string | null, key: string | null): void {
    const photos = form.getValues('photos');
    form.setValue(
      'photos',
      photos.map((photo) => (photo.fileName === fileName ? { fileName, key } : photo)),
    );
  }

  /** The key goes into the draft, so that a retry skips the upload. */
  async function uploadPhotoOnce({ fileName, key }: Photo): Promise<string | null> {
    if (key !== null || fileName === null) {
      return key;
    }
    const uploadedKey = await uploadPhoto(client, photoDirectory.getUploadPart(fileName), 'post');
    setPhotoKey(fileName, uploadedKey);
    return uploadedKey;
  }

  async function publishPost({ id, body, photos: [photo] }: PostDraft): Promise<PostResponse> {
    const request = { id, body, photoKey: photo ? await uploadPhotoOnce(photo) : null };
    const post = await sendPost(client, request);
    if (post.body === request.body && post.photoKey === request.photoKey) {
      return post;
    }
    // An earlier attempt was stored although its reply was lost, and the draft has changed since.
    await sendPostDeletion(client, id);
    return sendPost(client, request);
  }

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: publishPost,
    onSuccess: async (post) => {
      await draft.deleteDraft();
      updateFeedPages(queryClient, (pages) => prependPost(pages, post));
      toasts.showSuccess('Posted');
    },
    onError: (cause, { photos: [photo] }) => {
      if (photo && hasErrorCode(cause, 'photo_missing')) {
        setPhotoKey(photo.fileName, null);
      }
    },
  });

  return {
    form,
    isRestored: Boolean(draft.restoredValues?.body),
    isSending: isPending || isSuccess,
    error,
    submitPost: (onPublished) =>
      form.handleSubmit((values) => mutate(values, { onSuccess: onPublished }))(),
    deleteDraft: draft.deleteDraft,
  };
}
