import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { IconBadge } from '@/components/common/IconBadge';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import type { DiaryRecord } from '@/lib/entry';
import { describeDeliveryProblem, describeKindAndTime } from '@/lib/entryLabels';
import { formatDayAndTime } from '@/lib/formatting';
import type { ProjectRecord } from '@/lib/project';
import { describeRecordProblem } from '@/lib/projectLabels';
import { getUnsentReportState, type UnsentReport } from '@/lib/report';
import { describeUnsentReport } from '@/lib/reportLabels';
import { getSpeciesLabel, type SpeciesById } from '@/lib/species';
import type { UnsentRecord } from '@/stores/account/unsentRecords';

export const THUMBNAIL_SIZE = 44;

interface RecordSummary {
  title: string;
  subtitle: string;
  leading: ReactElement;
  /** The screen on which the record can be corrected or discarded. */
  path: string | null;
  /** Why the record is held back, or `null`. */
  problem: string | null;
}

function summarizeEntry(entry: DiaryRecord, speciesById: SpeciesById): RecordSummary {
  const problem = describeDeliveryProblem(entry.delivery);
  if (entry.deleted) {
    return {
      title: 'Deleted entry',
      subtitle: formatDayAndTime(new Date(entry.updatedAt)),
      leading: <IconBadge icon={TrashIcon} size={THUMBNAIL_SIZE} />,
      path: null,
      problem,
    };
  }
  const { name, group } = getSpeciesLabel(entry, speciesById);
  return {
    title: name,
    subtitle: describeKindAndTime(entry),
    leading: <SpeciesIllustration group={group} size={THUMBNAIL_SIZE} />,
    path: `/entries/${entry.id}`,
    problem,
  };
}

/** Shows nothing of what the report says. */
function summarizeReport(report: UnsentReport): RecordSummary {
  const state = report.delivery ? getUnsentReportState(report.delivery, false) : 'queued';
  const { title, message } = describeUnsentReport(report, state);
  return {
    title: 'Anonymous report',
    subtitle: formatDayAndTime(new Date(report.updatedAt)),
    leading: <IconBadge icon={FlagIcon} size={THUMBNAIL_SIZE} />,
    path: '/reports',
    problem: state === 'queued' ? null : `${title}. ${message}`,
  };
}

function summarizeProjectRecord(record: ProjectRecord): RecordSummary {
  return {
    title: record.projectName,
    subtitle: `Record · ${formatDayAndTime(new Date(record.recordedAt))}`,
    leading: <IconBadge icon={ClipboardTextIcon} size={THUMBNAIL_SIZE} />,
    path: `/projects/records/${record.id}`,
    problem: describeRecordProblem(record.delivery),
  };
}

/** `channelName` determines the type of `record`. */
export function summarizeRecord(
  { channelName, record }: UnsentRecord,
  speciesById: SpeciesById,
): RecordSummary {
  switch (channelName) {
    case 'entries':
      return summarizeEntry(record as DiaryRecord, speciesById);
    case 'reports':
      return summarizeReport(record as UnsentReport);
    case 'projectRecords':
      return summarizeProjectRecord(record as ProjectRecord);
  }
}
