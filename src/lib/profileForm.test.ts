import { profileFormSchema } from './profileForm';

function parseName(displayName: string): string | undefined {
  return profileFormSchema.safeParse({ displayName, community: '', termsAccepted: true }).data
    ?.displayName;
}

test('a pasted name becomes one trimmed line', () => {
  expect(parseName(' Noor\n\u0000Haddad ')).toBe('Noor Haddad');
});

test('a name of spaces is refused', () => {
  expect(parseName('   ')).toBeUndefined();
});

test('the limit of 50 counts an emoji as one character', () => {
  expect(parseName('🐟'.repeat(50))).toBeDefined();
  expect(parseName('🐟'.repeat(51))).toBeUndefined();
});
