import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { SpeciesSearch } from '@/components/form/SpeciesSearch';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useSpeciesById } from '@/hooks/useSpecies';
import type { SpeciesTotal } from '@/lib/diaryIndex';
import { formatCount } from '@/lib/formatting';
import { getSpeciesKey, getSpeciesLabel } from '@/lib/species';

interface MatchSpeciesFlowProps {
  /** The free-text species to match; `null` closes the flow. */
  total: SpeciesTotal | null;
  onMatched: (previousKey: string, speciesKey: string) => void;
  onClose: () => void;
}

interface Match {
  total: SpeciesTotal;
  speciesId: number;
}

function getFreeText({ entries: [{ entry }] }: SpeciesTotal): string {
  return entry.speciesText ?? '';
}

interface MatchDialogProps extends Omit<MatchSpeciesFlowProps, 'total'> {
  match: Match;
}

function MatchDialog({ match, onMatched, onClose }: MatchDialogProps): ReactElement {
  const { total, speciesId } = match;
  const { diary } = useAccount();
  const { toasts } = useServices();
  const reference = { speciesId, speciesText: null };
  const { name } = getSpeciesLabel(reference, useSpeciesById());
  const entryCountText = formatCount(total.entries.length, 'entry', 'entries');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => diary.matchSpecies(total.speciesKey, speciesId),
    onSuccess: () => {
      toasts.showSuccess(`${entryCountText} matched to ${name}`);
      onClose();
      onMatched(total.speciesKey, getSpeciesKey(reference));
    },
  });
  return (
    <ConfirmDialog
      title={`Match to ${name}?`}
      message={`This renames ${entryCountText} logged as “${getFreeText(total)}”.`}
      confirmLabel={`Match ${entryCountText}`}
      isBusy={isPending}
      onConfirm={() => mutate()}
      onCancel={onClose}
    >
      <ErrorNotice error={error} />
    </ConfirmDialog>
  );
}

/** Asks for a species, then gives it to every entry with the same free text. */
export function MatchSpeciesFlow({
  total,
  onMatched,
  onClose,
}: MatchSpeciesFlowProps): ReactElement {
  const [match, setMatch] = useState<Match | null>(null);
  return (
    <>
      {total && (
        <SpeciesSearch
          title="Match to a species"
          initialQuery={getFreeText(total)}
          allowsFreeText={false}
          onSelect={({ speciesId }) => setMatch(speciesId === null ? null : { total, speciesId })}
          onDismiss={onClose}
        />
      )}
      {match && <MatchDialog match={match} onMatched={onMatched} onClose={() => setMatch(null)} />}
    </>
  );
}
