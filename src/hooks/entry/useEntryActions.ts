import { router } from 'expo-router';
import { useRef, useState } from 'react';

import type { Entry, EntryContent } from '@/lib/entry';
import { needsPositionCheck } from '@/lib/entryForm';
import { findClosureToConfirm } from '@/lib/entryFormAdvice';
import { KIND_LABELS } from '@/lib/entryLabels';
import type { ValidatedEntry } from '@/lib/entryValidation';
import type { Zone } from '@/lib/zone';

import { navigateBack } from '../navigateBack';
import { useAccount } from '../useAccount';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useServices } from '../useServices';
import type { EntryFormState } from './useEntryForm';

/** What the user must answer before the save goes on. */
export type SaveQuestion =
  | { topic: 'position'; entry: ValidatedEntry }
  | { topic: 'closure'; content: EntryContent; zone: Zone };

export interface EntryActions {
  guard: DiscardGuard;
  isBusy: boolean;
  error: unknown;
  question: SaveQuestion | null;
  saveEntry(): void;
  confirmQuestion(question: SaveQuestion): void;
  dismissQuestion(): void;
  deleteEntry(): void;
}

export function useEntryActions(
  form: EntryFormState,
  savedEntry: Entry | undefined,
  onInvalid: (errors: object) => void,
): EntryActions {
  const { diary } = useAccount();
  const { adapters, toasts, zones } = useServices();
  const guard = useDiscardGuard(form.hasChanges);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const [question, setQuestion] = useState<SaveQuestion | null>(null);
  // A ref, because a second tap can arrive before the render that disables the button.
  const phase = useRef<'idle' | 'running' | 'finished'>('idle');

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (phase.current !== 'idle') return;
    phase.current = 'running';
    setIsBusy(true);
    setError(null);
    setQuestion(null);
    try {
      await action();
    } catch (actionError) {
      adapters.system.playHaptic('warning');
      setError(actionError);
    }
    if (phase.current === 'running') {
      phase.current = 'idle';
      setIsBusy(false);
    }
  }

  async function closeForm(): Promise<void> {
    phase.current = 'finished';
    await form.deleteDraft();
    guard.allowExit();
    if (savedEntry) {
      navigateBack();
    } else {
      router.dismissTo('/diary');
    }
  }

  async function writeEntry(content: EntryContent): Promise<void> {
    await diary.saveEntry(content);
    toasts.showSuccess(savedEntry ? 'Changes saved' : `${KIND_LABELS[content.kind]} saved`);
    await closeForm();
  }

  async function checkZonesAndWrite(entry: ValidatedEntry): Promise<void> {
    // A failed lookup finds no zones, and the server then assigns the zone.
    const zonesAtEntry = await zones.findZonesAt(entry);
    const content = { ...entry, zoneId: zonesAtEntry[0]?.id ?? null };
    const closure = findClosureToConfirm(entry, savedEntry, zonesAtEntry);
    if (closure) {
      setQuestion({ topic: 'closure', content, zone: closure });
    } else {
      await writeEntry(content);
    }
  }

  async function handleValidEntry(entry: ValidatedEntry): Promise<void> {
    if (savedEntry && !form.hasChanges) {
      // Writing it again would outrank an edit that another phone made meanwhile.
      await closeForm();
    } else if (needsPositionCheck(form.values, Date.now())) {
      setQuestion({ topic: 'position', entry });
    } else {
      await checkZonesAndWrite(entry);
    }
  }

  function handleInvalidEntry(errors: object): void {
    adapters.system.playHaptic('warning');
    onInvalid(errors);
  }

  async function removeEntry(): Promise<void> {
    const undoDeletion = await diary.deleteEntry(form.values.id);
    toasts.showSuccess('Entry deleted', {
      label: 'Undo',
      onPress: () =>
        undoDeletion().then(() => toasts.showSuccess('Entry restored'), toasts.showError),
    });
    await closeForm();
  }

  return {
    guard,
    isBusy,
    error,
    question,
    saveEntry: () => void runAction(() => form.submit(handleValidEntry, handleInvalidEntry)),
    confirmQuestion: (answered) =>
      void runAction(() =>
        answered.topic === 'position'
          ? checkZonesAndWrite(answered.entry)
          : writeEntry(answered.content),
      ),
    dismissQuestion: () => setQuestion(null),
    deleteEntry: () => void runAction(removeEntry),
  };
}
