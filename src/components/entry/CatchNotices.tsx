import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useEntries } from '@/hooks/useEntries';
import { useZonesAt } from '@/hooks/zones/useZonesAt';
import type { EntryFormValues } from '@/lib/entryForm';
import { getCatchAdvice } from '@/lib/entryFormAdvice';
import type { EntryTime } from '@/lib/entryFormTime';
import { getMainRule } from '@/lib/zoneRules';

interface CatchNoticesProps {
  values: EntryFormValues;
  time: EntryTime;
}

/** The rules that apply to the catch at its position. */
export function CatchNotices({ values, time }: CatchNoticesProps): ReactElement {
  const zones = useZonesAt(values.location);
  const entries = useEntries();
  const { closure, breaches, reminders } = getCatchAdvice(values, { time, zones, entries });
  return (
    <>
      {closure && (
        <Notice
          tone="danger"
          icon={ProhibitIcon}
          title={`Inside ${closure.name}`}
          message={getMainRule(closure)}
        />
      )}
      {breaches.length + reminders.length > 0 && (
        <Notice
          tone={breaches.length > 0 ? 'warning' : 'info'}
          icon={RulerIcon}
          title={breaches.join(' ') || undefined}
          message={reminders.join(' ') || undefined}
        />
      )}
    </>
  );
}
