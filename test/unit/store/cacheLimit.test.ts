import { limitRecords } from '../../../src/shared/store/cacheLimit';

// Each record takes 126 bytes: 26 of JSON syntax and ids, and 100 of text.
const RECORDS = Object.fromEntries(
  ['a', 'b', 'c'].map(id => [id, { id, text: 'é'.repeat(50) }]),
);

it('keeps the most recently added records that fit in maxBytes', () => {
  expect(Object.keys(limitRecords(RECORDS, 260, () => false))).toEqual([
    'b',
    'c',
  ]);
});

it('keeps a preferred record before newer ones', () => {
  expect(
    Object.keys(limitRecords(RECORDS, 130, ({ id }) => id === 'a')),
  ).toEqual(['a']);
});
