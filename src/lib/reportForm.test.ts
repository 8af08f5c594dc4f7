import { createReportFormValues, reportFormSchema, type ReportFormValues } from './reportForm';

function createValues(overrides: Partial<ReportFormValues> = {}): ReportFormValues {
  return {
    ...createReportFormValues('report-1', new Date()),
    category: 'pollution',
    location: { lat: 34.08, lng: -119.57, accuracyM: 8, isPinned: false },
    ...overrides,
  };
}

function listInvalidFields(overrides: Partial<ReportFormValues>) {
  const { error } = reportFormSchema.safeParse(createValues(overrides));
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

function getTimeAhead(minutes: number) {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

test('a category and a position are enough', () => {
  expect(listInvalidFields({})).toEqual([]);
});

test('every missing field is marked at once', () => {
  expect(listInvalidFields({ category: null, location: null })).toEqual(['category', 'location']);
});

test('the category "other" requires a description', () => {
  expect(listInvalidFields({ category: 'other', description: '  ' })).toEqual(['description']);
});

test('a description has at most 2,000 characters', () => {
  expect(listInvalidFields({ description: 'a'.repeat(2000) })).toEqual([]);
  expect(listInvalidFields({ description: 'a'.repeat(2001) })).toEqual(['description']);
});

test('the time may be at most 5 minutes ahead', () => {
  expect(listInvalidFields({ observedAt: getTimeAhead(4) })).toEqual([]);
  expect(listInvalidFields({ observedAt: getTimeAhead(6) })).toEqual(['observedAt']);
});

test('the default time has no seconds', () => {
  const { observedAt } = createReportFormValues('report-1', new Date('2027-01-10T10:05:41.123Z'));

  expect(observedAt).toBe('2027-01-10T10:05:00.000Z');
});
