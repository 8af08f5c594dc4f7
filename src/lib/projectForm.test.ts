import { createProjectField, createStoredProject } from '../../dev/inMemoryServer/projects';
import { PROJECT_FIELD_TYPES } from './project';
import {
  BLANK_ANSWER,
  convertToRecordContent,
  convertToRecordDraft,
  createRecordDraft,
  findAnswerError,
  hasUserChanges,
  type RecordDraft,
  type RecordInput,
} from './projectForm';

const PIN = { lat: 34, lng: -119, accuracyM: null, isPinned: true };
const project = createStoredProject({
  fields: PROJECT_FIELD_TYPES.map((type) => createProjectField({ key: type, type })),
});
const blankDraft = createRecordDraft('id', project, new Date());

function createFilledDraft(answers: RecordInput['answers']): RecordDraft {
  const { input } = blankDraft;
  return {
    ...blankDraft,
    input: { ...input, location: PIN, answers: { ...input.answers, ...answers } },
  };
}

test.each(PROJECT_FIELD_TYPES)('a blank %s field is an error only when it is required', (type) => {
  expect(findAnswerError(createProjectField({ type }), BLANK_ANSWER)).toBeNull();
  expect(
    findAnswerError(createProjectField({ type, required: true }), BLANK_ANSWER),
  ).not.toBeNull();
});

test.each(['deep', '12 m', '1e3', '1,2,3', '9999999999999999'])(
  'a number field rejects %p',
  (text) => {
    expect(findAnswerError(createProjectField(), { ...BLANK_ANSWER, text })).not.toBeNull();
  },
);

test.each([
  ['0', 0],
  ['-3', -3],
  ['2,5', 2.5],
])('a required number field saves %p as %p', (text, expectedValue) => {
  const answer = { ...BLANK_ANSWER, text };

  expect(findAnswerError(createProjectField({ required: true }), answer)).toBeNull();
  expect(convertToRecordContent(createFilledDraft({ number: answer })).values).toEqual({
    number: expectedValue,
  });
});

test('spaces alone do not fill a required text field', () => {
  const field = createProjectField({ type: 'text', required: true });

  expect(findAnswerError(field, { ...BLANK_ANSWER, text: '  ' })).toBe('Fill this in');
});

test('a saved record reopens with every answer as it was entered', () => {
  const draft = createFilledDraft({
    text: { ...BLANK_ANSWER, text: 'Calm' },
    number: { ...BLANK_ANSWER, text: '0' },
    choice: { ...BLANK_ANSWER, text: 'Dense' },
    photo: { ...BLANK_ANSWER, photos: [{ fileName: 'reef.jpg', key: null }] },
    location: { ...BLANK_ANSWER, location: PIN },
  });
  const record = { ...convertToRecordContent(draft), updatedAt: '', delivery: null };

  expect(convertToRecordDraft(record)).toEqual(draft);
});

test('a pin counts as the user’s input, and a GPS fix does not', () => {
  const { input } = blankDraft;

  expect(hasUserChanges({ ...input, location: PIN }, input)).toBe(true);
  expect(hasUserChanges({ ...input, location: { ...PIN, isPinned: false } }, input)).toBe(false);
});
