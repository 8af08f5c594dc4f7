/** Research projects, and the records that their members fill in. */
import { z } from 'zod';

import type { Coordinates } from './coordinates';
import { outboxRecordSchema } from './delivery';
import type { Photo } from './photo';

export const PROJECT_FIELD_TYPES = ['text', 'number', 'choice', 'photo', 'location'] as const;

const ACCESS_REFUSAL_CODES = ['not_project_member', 'project_closed'];

export const projectFieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(PROJECT_FIELD_TYPES),
  required: z.boolean(),
  unit: z.string().nullable(),
  choices: z.array(z.string()).nullable(),
});

export const projectSchema = z.object({
  id: z.string(),
  organisationName: z.string(),
  name: z.string(),
  description: z.string(),
  active: z.boolean(),
  fields: z.array(projectFieldSchema),
  fieldsVersion: z.number(),
});

const answerSchema = z.union([
  z.string(),
  z.number(),
  z.object({ lat: z.number(), lng: z.number() }),
]);

/** A record carries its form, so it stays readable after the project changes or leaves the list. */
export const projectRecordSchema = outboxRecordSchema.extend({
  projectId: z.string(),
  projectName: z.string(),
  fieldsVersion: z.number(),
  fields: z.array(projectFieldSchema),
  /** By field key, without blank answers and without photos. */
  values: z.record(z.string(), answerSchema),
  /** The field key of each of `photos`, in the same order. */
  photoFieldKeys: z.array(z.string()),
  lat: z.number(),
  lng: z.number(),
  recordedAt: z.string(),
});

export type ProjectField = z.infer<typeof projectFieldSchema>;
export type ProjectFieldType = ProjectField['type'];
export type Project = z.infer<typeof projectSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type ProjectRecord = z.infer<typeof projectRecordSchema>;
export type ProjectRecordContent = Omit<ProjectRecord, 'updatedAt' | 'delivery'>;
export type RecordAnswers = Pick<ProjectRecord, 'fields' | 'values' | 'photos' | 'photoFieldKeys'>;

export function isLocationAnswer(answer: Answer | undefined): answer is Coordinates {
  return typeof answer === 'object';
}

/** Any record but a rejected one may have reached the server, which would ignore a correction. */
export function canCorrectRecord({ delivery }: ProjectRecord): boolean {
  return delivery?.state === 'rejected';
}

/** Whether the record was rejected for its content, so that a retry cannot succeed. */
export function needsCorrection(record: ProjectRecord): boolean {
  return (
    canCorrectRecord(record) && !ACCESS_REFUSAL_CODES.includes(record.delivery?.refusal?.code ?? '')
  );
}

export function findFieldPhoto(answers: RecordAnswers, fieldKey: string): Photo | undefined {
  return answers.photos[answers.photoFieldKeys.indexOf(fieldKey)];
}

/** Converts the server's `values`, where a photo answer is a media key. */
export function splitPhotoAnswers(
  fields: ProjectField[],
  serverValues: Record<string, Answer>,
): RecordAnswers {
  const photoFieldKeys = fields
    .filter(({ key, type }) => type === 'photo' && serverValues[key] !== undefined)
    .map(({ key }) => key);
  return {
    fields,
    photoFieldKeys,
    photos: photoFieldKeys.map((key) => ({ fileName: null, key: String(serverValues[key]) })),
    values: Object.fromEntries(
      Object.entries(serverValues).filter(([key]) => !photoFieldKeys.includes(key)),
    ),
  };
}

/** The inverse of `splitPhotoAnswers`, for answers whose photos are uploaded. */
export function mergePhotoAnswers(answers: RecordAnswers): Record<string, Answer | null> {
  const photoAnswers = answers.photoFieldKeys.map(
    (fieldKey) => [fieldKey, findFieldPhoto(answers, fieldKey)?.key ?? null] as const,
  );
  return { ...answers.values, ...Object.fromEntries(photoAnswers) };
}

/** A synced record is never edited, so its pick lists would only use storage. */
export function omitChoices(fields: readonly ProjectField[]): ProjectField[] {
  return fields.map((field) => ({ ...field, choices: null }));
}

export function getFormFields(
  forms: readonly { version: number; fields: ProjectField[] }[],
  fieldsVersion: number,
): ProjectField[] {
  const form = forms.find(({ version }) => version === fieldsVersion);
  if (!form) {
    throw new Error(`The record page has no form of version ${fieldsVersion}`);
  }
  return form.fields;
}
