import { createProfileDraft, parseProfileDraft } from '../../src/profiles/profileDraft';
import { convertSpeed, formatHeight } from '../../src/settings/units';
import { buildProfile } from '../../test/builders';

const parseDraft = (fields, units = 'metric') =>
  parseProfileDraft(
    { ...createProfileDraft(), name: 'Riley', centimeters: '170', ...fields },
    units,
  );

test.each(['175 cm', '１７５', '175.'])('height "%s" is 175', centimeters => {
  expect(parseDraft({ centimeters }).input.heightCm).toBe(175);
});

test.each(['', '99', '221', '1.75', '1e2', 'tall'])('height "%s" is refused', centimeters => {
  expect(parseDraft({ centimeters }).errors).toEqual({
    heightCm: 'Enter a height from 100 to 220 cm.',
  });
});

test.each(['   ', 'x'.repeat(31)])('name "%s" is refused', name => {
  expect(Object.keys(parseDraft({ name }).errors)).toEqual(['name']);
});

test('an imperial height error names imperial limits', () => {
  expect(parseDraft({ feet: '8' }, 'imperial').errors.heightCm).toMatch(/3 ft 4 in to 7 ft 2 in/);
});

test('editing another field in imperial units keeps the exact metric height', () => {
  const profile = buildProfile({ heightCm: 171 });
  const draft = { ...createProfileDraft(profile), name: 'Ri' };
  expect(parseProfileDraft(draft, 'imperial', profile).input.heightCm).toBe(171);
});

test('inches that round up to 12 carry into the feet', () => {
  expect(formatHeight(182.5, 'imperial')).toBe('6 ft 0 in');
});

test('100 km/h is 62 mph', () => {
  expect(convertSpeed(100, 'imperial')).toBeCloseTo(62.14);
});
