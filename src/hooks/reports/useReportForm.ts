import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type FieldErrors, type PathValue } from 'react-hook-form';

import type { Coordinates } from '@/lib/coordinates';
import type { FormLocation } from '@/lib/formLocation';
import type { Photo } from '@/lib/photo';
import {
  createReportFormValues,
  reportDraftSchema,
  reportFormSchema,
  type ReportFormValues,
} from '@/lib/reportForm';
import { REPORT_DRAFT_NAME } from '@/stores/account/reports';

import { useDraft } from '../form/useDraft';
import { useLocationFill } from '../form/useLocationFill';
import { useAccount } from '../useAccount';
import { useAdapters } from '../useServices';

type FieldName = keyof ReportFormValues;

interface ReportFormState {
  values: ReportFormValues;
  errors: FieldErrors<ReportFormValues>;
  isRestored: boolean;
  hasInput: boolean;
  isSubmitting: boolean;
  saveError: unknown;
  changeField<Name extends FieldName>(name: Name, value: PathValue<ReportFormValues, Name>): void;
  changePhotos(photos: Photo[]): void;
  submitReport(): Promise<void>;
  discardInput(): void;
}

interface ReportFormOptions {
  /** Whether the phone's position may become the report's. Must be memoised. */
  acceptsFix: (fix: Coordinates) => boolean;
  onInvalid: (errors: FieldErrors<ReportFormValues>) => void;
  onQueued: (reportId: string) => void;
}

export function useReportForm({
  acceptsFix,
  onInvalid,
  onQueued,
}: ReportFormOptions): ReportFormState {
  const { reports } = useAccount();
  const { system } = useAdapters();
  const draft = useDraft(REPORT_DRAFT_NAME, reportDraftSchema);
  // After a kill, a draft can outlive the queueing of its report.
  const [restoredValues] = useState(() =>
    draft.restoredValues && !reports.collection.getRecord(draft.restoredValues.id)
      ? draft.restoredValues
      : undefined,
  );
  const [defaultValues] = useState(
    () => restoredValues ?? createReportFormValues(system.createId(), new Date()),
  );
  const [hasInput, setHasInput] = useState(restoredValues !== undefined);
  const [saveError, setSaveError] = useState<unknown>(null);
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues,
  });
  const { errors, isSubmitted, isSubmitting } = formState;
  const values = useWatch({ control }) as ReportFormValues;

  // Held apart from the form, because `acceptsFix` changes when the zone's shape has loaded.
  const [fixLocation, setFixLocation] = useState<FormLocation | null>(null);
  useLocationFill(fixLocation, setFixLocation);
  // A draft may be finished at home, and that position would identify the sender.
  const isFollowingFix = !restoredValues && !values.location?.isPinned;
  useEffect(() => {
    if (isFollowingFix) {
      const location = fixLocation && acceptsFix(fixLocation) ? fixLocation : null;
      setValue('location', location, { shouldValidate: isSubmitted });
    }
  }, [acceptsFix, fixLocation, isFollowingFix, isSubmitted, setValue]);

  const changeField: ReportFormState['changeField'] = (name, value) => {
    setValue(name, value);
    setHasInput(true);
    void draft.saveDraft(getValues(), getValues('photos'));
    // The whole form, because the category decides whether a description is required.
    if (isSubmitted) void trigger();
  };

  return {
    values,
    errors,
    isRestored: restoredValues !== undefined,
    hasInput,
    isSubmitting,
    saveError,
    changeField,
    changePhotos: (photos) => {
      const removedPhotos = getValues('photos').filter(
        (photo) => !photos.some(({ fileName }) => fileName === photo.fileName),
      );
      changeField('photos', photos);
      void reports.deletePhotoFiles(removedPhotos);
    },
    submitReport: () => {
      setSaveError(null);
      return handleSubmit(async (content) => {
        await reports.queueReport(content);
        await draft.deleteDraft();
        system.playHaptic('success');
        onQueued(content.id);
      }, onInvalid)().catch(setSaveError);
    },
    discardInput: () => {
      void draft.deleteDraft();
      void reports.deletePhotoFiles(getValues('photos'));
    },
  };
}
