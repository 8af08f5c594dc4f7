import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type FieldErrors, type PathValue } from 'react-hook-form';

import type { Entry } from '@/lib/entry';
import {
  convertToFormValues,
  createNewValues,
  entryDraftSchema,
  hasUserChanges,
  restoreDraftValues,
  type EntryFormValues,
} from '@/lib/entryForm';
import { createEntrySchema, type ValidatedEntry } from '@/lib/entryValidation';
import type { SpeciesReference } from '@/lib/species';

import { useDraft } from '../form/useDraft';
import { useLocationFill } from '../form/useLocationFill';
import { useAccount } from '../useAccount';
import { useAdapters } from '../useServices';

type FieldName = keyof EntryFormValues;

/** What the parts of the form read and change. */
export interface EntryFields {
  values: EntryFormValues;
  getError(name: FieldName): string | undefined;
  setField<Name extends FieldName>(name: Name, value: PathValue<EntryFormValues, Name>): void;
  validateField(name: FieldName): void;
}

export interface EntryFormState extends EntryFields {
  hasChanges: boolean;
  isRestored: boolean;
  deleteDraft(): Promise<void>;
  submit(
    onValid: (entry: ValidatedEntry) => Promise<void>,
    onInvalid: (errors: FieldErrors<EntryFormValues>) => void,
  ): Promise<void>;
}

/** The form's values, kept as a draft and, for a new entry, at the phone's position. */
export function useEntryForm(
  savedEntry: Entry | undefined,
  initialSpecies: SpeciesReference | null,
): EntryFormState {
  const { diary } = useAccount();
  const { system } = useAdapters();
  const draft = useDraft(`entry/${savedEntry?.id ?? 'new'}`, entryDraftSchema);

  const [{ initialValues, restoredValues, schema }] = useState(() => {
    const entries = diary.listEntries();
    const storedDraft = draft.restoredValues;
    // A kill between the save and the draft's deletion leaves the draft of a saved entry.
    const isDraftSaved = !savedEntry && entries.some(({ id }) => id === storedDraft?.values.id);
    const isTimeRefused = savedEntry?.delivery?.refusal?.field === 'observedAt';
    return {
      initialValues: savedEntry
        ? convertToFormValues(savedEntry)
        : createNewValues(system.createId(), entries, initialSpecies),
      restoredValues: storedDraft && !isDraftSaved ? restoreDraftValues(storedDraft) : undefined,
      schema: createEntrySchema(savedEntry && !isTimeRefused ? savedEntry.observedAt : null),
    };
  });

  const form = useForm<EntryFormValues, unknown, ValidatedEntry>({
    defaultValues: restoredValues ?? initialValues,
    resolver: zodResolver(schema),
  });
  const { errors } = form.formState;
  // Complete, because `defaultValues` sets every field.
  const values = useWatch({ control: form.control }) as EntryFormValues;
  const hasChanges = hasUserChanges(values, initialValues);

  const setField: EntryFields['setField'] = (name, value) =>
    form.setValue(name, value, { shouldValidate: name in errors });

  useLocationFill(values.location, (location) => setField('location', location));

  const draftValues = hasChanges ? values : null;
  useEffect(() => {
    const storedDraft = draftValues && { values: draftValues, savedAt: Date.now() };
    void draft.saveDraft(storedDraft, draftValues?.photos ?? []);
  }, [draft, draftValues]);

  return {
    values,
    hasChanges,
    isRestored: restoredValues !== undefined,
    setField,
    getError: (name) => errors[name]?.message,
    validateField: (name) => void form.trigger(name),
    deleteDraft: draft.deleteDraft,
    submit: async (onValid, onInvalid) => {
      await form.handleSubmit(onValid, onInvalid)();
    },
  };
}
