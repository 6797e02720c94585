import { findDatePhrase } from './date-parser';

// A Wednesday.
const CALENDAR = { now: new Date(2027, 0, 13, 15), firstWeekday: 1 };

function buildRange(start, end) {
  return { start: new Date(`${start}T00:00`), end: new Date(`${end}T00:00`) };
}

test.each([
  ['today', '2027-01-13', '2027-01-14'],
  ["Yesterday's call", '2027-01-12', '2027-01-13'],
  ['我们昨天决定了什么', '2027-01-12', '2027-01-13'],
  ['the day before yesterday', '2027-01-11', '2027-01-12'],
  ['vor fünf Tagen', '2027-01-08', '2027-01-09'],
  ['14 days ago', '2026-12-30', '2026-12-31'],
  ['in the last 3 days', '2027-01-10', '2027-01-14'],
  ['this week', '2027-01-11', '2027-01-18'],
  ['letzte Woche', '2027-01-04', '2027-01-11'],
  ['two weeks ago', '2026-12-28', '2027-01-04'],
  ['last month', '2026-12-01', '2027-01-01'],
  ['letztes Jahr', '2026-01-01', '2027-01-01'],
  ['am Freitag', '2027-01-08', '2027-01-09'],
  ['last Wednesday', '2027-01-06', '2027-01-07'],
  ['im März', '2026-03-01', '2026-04-01'],
])('resolves "%s"', (question, start, end) => {
  expect(findDatePhrase(question, CALENDAR).range).toEqual(
    buildRange(start, end),
  );
});

test('starts the week on firstWeekday', () => {
  const { range } = findDatePhrase('this week', {
    ...CALENDAR,
    firstWeekday: 0,
  });
  expect(range).toEqual(buildRange('2027-01-10', '2027-01-17'));
});

test('removes only the phrase from the question', () => {
  expect(findDatePhrase('Café last week?', CALENDAR).remainder).toBe('Café  ?');
});

test.each(['May I ask?', 'Wer war hier?', 'the last word', ''])(
  'finds no date in "%s"',
  question => {
    expect(findDatePhrase(question, CALENDAR)).toBeNull();
  },
);
