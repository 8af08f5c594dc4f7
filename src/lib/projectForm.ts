/** The Project Form: what it holds while it is filled in, and its rules. */
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { createPinnedLocation, formLocationSchema } from './formLocation';
import { parseNumberInput, type ParsedNumber } from './numberInput';
import { photoSchema, type Photo } from './photo';
import {
  findFieldPhoto,
  isLocationAnswer,
  projectRecordSchema,
  type Answer,
  type Project,
  type ProjectField,
  type ProjectRecord,
  type ProjectRecordContent,
} from './project';

export const MAX_TEXT_ANSWER_LENGTH = 2000;
const MAX_NUMBER_MAGNITUDE = 1e15;
export const MAX_CURRENT_RECORD_AGE_MS = 10 * millisecondsInMinute;

/** Text, number and choice fields use `text`. */
const answerInputSchema = z.object({
  text: z.string(),
  photos: z.array(photoSchema),
  location: formLocationSchema.nullable(),
});

const recordInputSchema = z.object({
  /** By field key. */
  answers: z.record(z.string(), answerInputSchema),
  location: formLocationSchema.nullable(),
  recordedAt: z.string(),
});

/** A draft keeps its form version, so an admin's edit takes no answer away from it. */
export const recordDraftSchema = projectRecordSchema
  .pick({ id: true, projectId: true, projectName: true, fieldsVersion: true, fields: true })
  .extend({ input: recordInputSchema });

export type AnswerInput = z.infer<typeof answerInputSchema>;
export type RecordInput = z.infer<typeof recordInputSchema>;
export type RecordDraft = z.infer<typeof recordDraftSchema>;

export const BLANK_ANSWER: AnswerInput = { text: '', photos: [], location: null };

function parseNumberAnswer(text: string, isRequired: boolean): ParsedNumber {
  const parsedNumber = parseNumberInput(text, { isRequired });
  return Math.abs(parsedNumber.value ?? 0) > MAX_NUMBER_MAGNITUDE
    ? { value: null, error: 'That number is too large' }
    : parsedNumber;
}

/** Worded for the user; `null` when `input` is a valid answer to `field`. */
export function findAnswerError(
  { type, required }: ProjectField,
  input: AnswerInput,
): string | null {
  switch (type) {
    case 'number':
      return parseNumberAnswer(input.text, required).error;
    case 'text':
      return required && input.text.trim() === '' ? 'Fill this in' : null;
    case 'choice':
      return required && input.text === '' ? 'Choose one' : null;
    case 'photo':
      return required && input.photos.length === 0 ? 'Add a photo' : null;
    case 'location':
      return required && input.location === null ? 'Place a pin' : null;
  }
}

export function createRecordInputSchema(fields: readonly ProjectField[]): typeof recordInputSchema {
  return recordInputSchema.superRefine(({ answers, location }, context) => {
    for (const field of fields) {
      const message = findAnswerError(field, answers[field.key] ?? BLANK_ANSWER);
      if (message !== null) {
        context.addIssue({ code: 'custom', path: ['answers', field.key], message });
      }
    }
    if (location === null) {
      context.addIssue({ code: 'custom', path: ['location'], message: 'Place a pin' });
    }
  });
}

export function createRecordDraft(id: string, project: Project, now: Date): RecordDraft {
  const { fields, fieldsVersion } = project;
  const answers = Object.fromEntries(fields.map(({ key }) => [key, BLANK_ANSWER]));
  return {
    id,
    projectId: project.id,
    projectName: project.name,
    fieldsVersion,
    fields,
    input: { answers, location: null, recordedAt: now.toISOString() },
  };
}

/** Whether the phone's position at `now` can stand for its position at `recordedAt`. */
export function isRecordTimeCurrent(recordedAt: string, now: number): boolean {
  return now - Date.parse(recordedAt) < MAX_CURRENT_RECORD_AGE_MS;
}

function convertToAnswerInput(record: ProjectRecord, fieldKey: string): AnswerInput {
  const answer = record.values[fieldKey];
  const photo = findFieldPhoto(record, fieldKey);
  return isLocationAnswer(answer)
    ? { ...BLANK_ANSWER, location: createPinnedLocation(answer) }
    : { text: String(answer ?? ''), photos: photo ? [photo] : [], location: null };
}

export function convertToRecordDraft(record: ProjectRecord): RecordDraft {
  const { id, projectId, projectName, fieldsVersion, fields, recordedAt } = record;
  const answers = Object.fromEntries(
    fields.map(({ key }) => [key, convertToAnswerInput(record, key)]),
  );
  const input = { answers, location: createPinnedLocation(record), recordedAt };
  return { id, projectId, projectName, fieldsVersion, fields, input };
}

/** `null` for a blank answer and for a photo. */
function convertToAnswer({ type }: ProjectField, { text, location }: AnswerInput): Answer | null {
  if (type === 'location') {
    return location && { lat: location.lat, lng: location.lng };
  }
  return type === 'number' ? parseNumberAnswer(text, false).value : text.trim() || null;
}

export function listInputPhotos({ answers }: RecordInput): Photo[] {
  return Object.values(answers).flatMap((answer) => answer.photos);
}

/** `input` must have passed `createRecordInputSchema`. */
export function convertToRecordContent({ input, ...form }: RecordDraft): ProjectRecordContent {
  const { answers, location, recordedAt } = input;
  if (location === null) {
    throw new Error(`Record ${form.id} has no location`);
  }
  const valueEntries = form.fields.flatMap((field) => {
    const answer = convertToAnswer(field, answers[field.key] ?? BLANK_ANSWER);
    return answer === null ? [] : [[field.key, answer] as const];
  });
  return {
    ...form,
    values: Object.fromEntries(valueEntries),
    photos: listInputPhotos(input),
    photoFieldKeys: Object.entries(answers).flatMap(([key, { photos }]) => photos.map(() => key)),
    lat: location.lat,
    lng: location.lng,
    recordedAt,
  };
}

/** A position that follows the GPS is not the user's input. */
export function hasUserChanges(input: RecordInput, initialInput: RecordInput): boolean {
  const serializeInput = ({ answers, location, recordedAt }: RecordInput): string =>
    JSON.stringify([answers, location?.isPinned ? location : null, recordedAt]);
  return serializeInput(input) !== serializeInput(initialInput);
}
