import { findItemErrors, findPracticeErrors } from '../../src/practice/practiceRules';

const ITEM = { type: 'tee', minutes: 30, reps: null, note: '' };

test.each([{ minutes: 1 }, { minutes: 600 }, { reps: 9999 }, { note: '⚾'.repeat(500) }])(
  'an item at a limit is valid (case %#)',
  changes => {
    expect(findItemErrors({ ...ITEM, ...changes })).toEqual({});
  },
);

test.each([
  ['minutes', 0],
  ['minutes', 601],
  ['minutes', 1.5],
  ['minutes', NaN],
  ['reps', -1],
  ['reps', 10_000],
  ['reps', NaN],
])('%s of %d is an error on that field', (field, value) => {
  expect(Object.keys(findItemErrors({ ...ITEM, [field]: value }))).toEqual([field]);
});

test.each([0, 201])('a session of %d items is refused', itemCount => {
  const errors = findPracticeErrors({ date: '2026-09-27', items: Array(itemCount).fill(ITEM) });

  expect(Object.keys(errors)).toEqual(['items']);
});

test('an item error is keyed by the index of the item', () => {
  const items = [ITEM, { ...ITEM, note: 'x'.repeat(501) }];

  expect(Object.keys(findPracticeErrors({ date: '2026-09-27', items }))).toEqual(['items.1.note']);
});
