/** How projects, answers and refusals are worded. */
import { formatCoordinates } from './coordinates';
import type { PendingDelivery } from './delivery';
import { isLocationAnswer, type Answer, type ProjectField, type RecordAnswers } from './project';

const SUMMARY_ANSWER_COUNT = 3;

const GROUP_PATTERNS = [
  ['plant', /kelp|seagrass|eelgrass|seaweed|alga|mangrove/i],
  ['crustacean', /lobster|crab|shrimp|prawn/i],
  ['echinoderm', /urchin|sea star|starfish/i],
  ['mollusc', /abalone|oyster|mussel|clam|scallop/i],
  ['cephalopod', /squid|octopus/i],
  ['shark', /shark/i],
  ['whale', /whale/i],
  ['dolphin', /dolphin|porpoise/i],
  ['seal', /\bseals?\b|sea lion/i],
  ['turtle', /turtle/i],
  ['seabird', /bird/i],
  ['jellyfish', /jelly/i],
  ['coral', /coral|reef/i],
] as const;

const REFUSAL_MESSAGES: Record<string, string> = {
  not_project_member:
    'You’re no longer a member of this project. Ask your organisation to add you again.',
  project_closed: 'This project has closed. Ask your organisation to reopen it.',
  photo_missing: 'A photo is missing. Add it again or remove it.',
};

/** Chooses a project's drawing by the subject in its name. */
export function getProjectGroup(projectName: string): (typeof GROUP_PATTERNS)[number][0] | 'fish' {
  return GROUP_PATTERNS.find(([, pattern]) => pattern.test(projectName))?.[0] ?? 'fish';
}

/** Numbers are not rounded, since every digit is a measurement. */
export function formatAnswer({ unit }: ProjectField, answer: Answer): string {
  if (isLocationAnswer(answer)) {
    return formatCoordinates(answer);
  }
  return unit === null ? String(answer) : `${answer} ${unit}`;
}

/** "Depth 12 m · Dense". A number has its label, because it means nothing alone. */
export function summarizeAnswers({ fields, values, photos }: RecordAnswers): string {
  const parts = fields.flatMap((field) => {
    const answer = values[field.key];
    if (answer === undefined) {
      return [];
    }
    const text = formatAnswer(field, answer);
    return field.type === 'number' ? `${field.label} ${text}` : text;
  });
  if (parts.length === 0) {
    return photos.length > 0 ? 'Photo' : 'No answers';
  }
  return parts.slice(0, SUMMARY_ANSWER_COUNT).join(' · ');
}

/** Why a record needs the user, or `null` while it will be sent by itself. */
export function describeRecordProblem(delivery: PendingDelivery | null): string | null {
  if (!delivery || delivery.state === 'local') {
    return null;
  }
  if (!delivery.refusal) {
    return 'Shoalbook couldn’t take this record after several tries.';
  }
  return (
    REFUSAL_MESSAGES[delivery.refusal.code] ??
    'The project couldn’t accept an answer. Check the record and save it again.'
  );
}
