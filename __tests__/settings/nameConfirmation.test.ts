import { isNameConfirmed } from '../../src/profiles/nameConfirmation';

test.each([
  ['JOSE\u0301', 'José'],
  ['d’arcy', "D'Arcy"],
  ['大谷\u3000', '大谷'],
])('"%s" confirms "%s"', (typedName, name) => {
  expect(isNameConfirmed(typedName, name)).toBe(true);
});

test('a name without its accent does not confirm', () => {
  expect(isNameConfirmed('Jose', 'José')).toBe(false);
});
