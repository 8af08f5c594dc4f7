/** The admin's editor for a project and its fields. The limits are the server's. */
import { z } from 'zod';

import {
  PROJECT_FIELD_TYPES,
  type Project,
  type ProjectField,
  type ProjectFieldType,
} from './project';

export const MAX_PROJECT_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_FIELD_COUNT = 50;
export const MAX_LABEL_LENGTH = 80;
export const MAX_UNIT_LENGTH = 20;
const MAX_CHOICE_COUNT = 100;

function parseChoices(choicesText: string): string[] {
  return choicesText
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

function findChoicesProblem(choices: readonly string[]): string | undefined {
  if (choices.length === 0) {
    return 'Add at least one choice';
  }
  if (choices.length > MAX_CHOICE_COUNT) {
    return `Use at most ${MAX_CHOICE_COUNT} choices`;
  }
  if (choices.some((choice) => choice.length > MAX_LABEL_LENGTH)) {
    return `Keep each choice to ${MAX_LABEL_LENGTH} characters`;
  }
  const duplicate = choices.find((choice, index) => choices.indexOf(choice) !== index);
  return duplicate === undefined ? undefined : `“${duplicate}” is in the list twice`;
}

const fieldDefinitionSchema = z
  .object({
    key: z.string(),
    label: z.string().trim().min(1, 'Give this field a label').max(MAX_LABEL_LENGTH),
    type: z.enum(PROJECT_FIELD_TYPES),
    required: z.boolean(),
    unit: z.string().max(MAX_UNIT_LENGTH),
    /** One choice a line. */
    choicesText: z.string(),
  })
  .superRefine(({ type, choicesText }, context) => {
    const message = type === 'choice' ? findChoicesProblem(parseChoices(choicesText)) : undefined;
    if (message !== undefined) {
      context.addIssue({ code: 'custom', path: ['choicesText'], message });
    }
  });

export const projectDefinitionSchema = z.object({
  orgId: z.string(),
  name: z.string().trim().min(1, 'Give the project a name').max(MAX_PROJECT_NAME_LENGTH),
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH),
  fields: z.array(fieldDefinitionSchema).min(1, 'Add at least one field').max(MAX_FIELD_COUNT),
});

export type FieldDefinition = z.infer<typeof fieldDefinitionSchema>;
export type ProjectDefinition = z.infer<typeof projectDefinitionSchema>;

/** `key` ties answers to the field for good, so it must not follow from the label or the order. */
export function createFieldDefinition(key: string, type: ProjectFieldType): FieldDefinition {
  return { key, type, label: '', required: false, unit: '', choicesText: '' };
}

/** Puts `field` at `index`, replacing the field with the same key wherever that was. */
export function insertField(
  fields: readonly FieldDefinition[],
  field: FieldDefinition,
  index: number,
): FieldDefinition[] {
  const otherFields = fields.filter(({ key }) => key !== field.key);
  return [...otherFields.slice(0, index), field, ...otherFields.slice(index)];
}

export function convertToDefinition(project: Project & { orgId: string }): ProjectDefinition {
  return {
    orgId: project.orgId,
    name: project.name,
    description: project.description,
    fields: project.fields.map(({ unit, choices, ...field }) => ({
      ...field,
      unit: unit ?? '',
      choicesText: choices?.join('\n') ?? '',
    })),
  };
}

/** Leaves out a unit or choices that were typed before the field's type changed. */
export function convertToProjectField(definition: FieldDefinition): ProjectField {
  const { key, label, type, required } = definition;
  const unit = definition.unit.trim();
  return {
    key,
    label: label.trim() || 'Untitled field',
    type,
    required,
    unit: type === 'number' && unit !== '' ? unit : null,
    choices: type === 'choice' ? [...new Set(parseChoices(definition.choicesText))] : null,
  };
}

/** "kelp-forest-watch-records.csv". Only ASCII letters and digits of `projectName` are kept. */
export function getExportFileName(projectName: string): string {
  const words = projectName.toLowerCase().match(/[a-z0-9]+/g) ?? ['project'];
  return `${words.join('-')}-records.csv`;
}
