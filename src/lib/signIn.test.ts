import { emailFormSchema, extractCode } from './signIn';

test.each([
  ['123 456', '123456'],
  ['Valid for 10 minutes: 048213', '048213'],
  ['12a', '12'],
  ['1234567', '123456'],
])('the code in %j is %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

test('an email ignores case and surrounding spaces', () => {
  expect(emailFormSchema.parse({ email: ' Noor@Example.org ' }).email).toBe('noor@example.org');
});

test.each(['', 'noor', 'noor@example', 'no or@example.org', `${'a'.repeat(250)}@example.org`])(
  'the email %j is refused',
  (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  },
);
