import {
  convertToProjectField,
  createFieldDefinition,
  getExportFileName,
  projectDefinitionSchema,
} from './projectDefinition';

const choiceField = { ...createFieldDefinition('key', 'choice'), label: 'Canopy' };

test.each([
  [' \n', 'Add at least one choice'],
  ['Dense\n Dense ', '“Dense” is in the list twice'],
  ['x'.repeat(81), 'Keep each choice to 80 characters'],
  [Array.from({ length: 101 }, (_, index) => index).join('\n'), 'Use at most 100 choices'],
])('choice list %# is refused', (choicesText, expectedMessage) => {
  const fields = [{ ...choiceField, choicesText }];

  const { error } = projectDefinitionSchema.safeParse({
    orgId: '',
    name: 'Kelp',
    description: '',
    fields,
  });

  expect(error?.issues).toMatchObject([{ message: expectedMessage }]);
});

test('choices are trimmed, and blank lines are dropped', () => {
  const field = convertToProjectField({ ...choiceField, choicesText: ' Dense\r\n\nPatchy\n' });

  expect(field.choices).toEqual(['Dense', 'Patchy']);
});

test('a unit and choices of an earlier type are not sent', () => {
  const field = convertToProjectField({
    ...choiceField,
    type: 'text',
    unit: 'm',
    choicesText: 'A',
  });

  expect(field).toMatchObject({ unit: null, choices: null });
});

test.each([
  ['Kelp / Urchins 2027', 'kelp-urchins-2027-records.csv'],
  ['海藻', 'project-records.csv'],
])('the export of %p is named %p', (projectName, expectedFileName) => {
  expect(getExportFileName(projectName)).toBe(expectedFileName);
});
