import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useDraft } from '@/hooks/form/useDraft';
import { useLocationFill } from '@/hooks/form/useLocationFill';
import {
  createRecordInputSchema,
  hasUserChanges,
  isRecordTimeCurrent,
  listInputPhotos,
  recordDraftSchema,
  type RecordDraft,
  type RecordInput,
} from '@/lib/projectForm';

interface RecordForm {
  /** The record's ID, with the form version of the stored draft if there is one. */
  draft: RecordDraft;
  form: UseFormReturn<RecordInput>;
  isRestored: boolean;
  hasUnsavedInput: boolean;
  deleteDraft(): Promise<void>;
}

/** Holds the form's input, fills its position from the GPS, and stores it as `draftName`. */
export function useRecordForm(draftName: string, initialDraft: RecordDraft): RecordForm {
  const { restoredValues, saveDraft, deleteDraft } = useDraft(draftName, recordDraftSchema);
  // The stored ID is not reused: after a kill during Save, the server may already hold it.
  const [draft] = useState({ ...(restoredValues ?? initialDraft), id: initialDraft.id });
  const isRestored = restoredValues !== undefined;
  const form = useForm({
    resolver: zodResolver(createRecordInputSchema(draft.fields)),
    defaultValues: draft.input,
  });
  const input = useWatch({ control: form.control, compute: (values: RecordInput) => values });

  // Stays `true` once set, so that leaving always passes the dialog that deletes the draft.
  const [hasUnsavedInput, setHasUnsavedInput] = useState(isRestored);
  if (!hasUnsavedInput && hasUserChanges(input, draft.input)) {
    setHasUnsavedInput(true);
  }

  useLocationFill(input.location, (location) => {
    if (isRecordTimeCurrent(input.recordedAt, Date.now())) {
      form.setValue('location', location, { shouldValidate: form.formState.isSubmitted });
    }
  });
  useEffect(() => {
    if (hasUnsavedInput) {
      void saveDraft({ ...draft, input }, listInputPhotos(input));
    }
  }, [draft, hasUnsavedInput, input, saveDraft]);

  return { draft, form, isRestored, hasUnsavedInput, deleteDraft };
}
