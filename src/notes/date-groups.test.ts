import { getDateGroup, getDateGroupHeading } from './date-groups';

const [SUNDAY, MONDAY] = [0, 1];

test.each([
  ['2027-01-08T00:00', '2027-01-08T23:59', MONDAY, 'today'],
  ['2027-01-07T23:59', '2027-01-08T00:01', MONDAY, 'yesterday'],
  ['2027-01-04T08:00', '2027-01-08T12:00', MONDAY, 'thisWeek'],
  ['2027-01-03T08:00', '2027-01-08T12:00', MONDAY, 'month'],
  ['2027-01-03T08:00', '2027-01-08T12:00', SUNDAY, 'thisWeek'],
  ['2026-12-31T08:00', '2027-01-01T12:00', MONDAY, 'yesterday'],
  ['2026-12-29T08:00', '2027-01-01T12:00', MONDAY, 'thisWeek'],
  ['2027-01-09T03:00', '2027-01-08T22:00', MONDAY, 'today'],
])(
  '%s seen at %s, with weeks from day %d, is in %s',
  (date, now, firstWeekday, expectedGroup) => {
    expect(getDateGroup(new Date(date), new Date(now), firstWeekday)).toBe(
      expectedGroup,
    );
  },
);

test('a month heading names its year', () => {
  expect(getDateGroupHeading('month', new Date('2026-01-15T12:00'))).toBe(
    'January 2026',
  );
});
