/** The date phrases that Ask understands, and the local time range of each. */

export interface Calendar {
  now: Date;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number;
}

/** `end` is exclusive. */
export interface DateRange {
  start: Date;
  end: Date;
}

export interface DateRule {
  /** Alternatives separated by commas. `0` stands for any count. */
  phrases: string;
  isAmbiguous?: boolean;
  getRange(calendar: Calendar, count: number): DateRange;
}

const WEEKDAYS = [
  'sunday, sonntag',
  'monday, montag',
  'tuesday, dienstag',
  'wednesday, mittwoch',
  'thursday, donnerstag',
  'friday, freitag',
  'saturday, samstag',
];
const MONTHS = [
  'january, januar',
  'february, februar',
  'march, märz',
  'april',
  'may, mai',
  'june, juni',
  'july, juli',
  'august',
  'september',
  'october, oktober',
  'november',
  'december, dezember',
];

function getDays({ now }: Calendar, offset: number, dayCount = 1): DateRange {
  const day = now.getDate() + offset;
  return {
    start: new Date(now.getFullYear(), now.getMonth(), day),
    end: new Date(now.getFullYear(), now.getMonth(), day + dayCount),
  };
}

function getMonths(
  { now }: Calendar,
  offset: number,
  monthCount = 1,
): DateRange {
  const month = now.getMonth() + offset;
  return {
    start: new Date(now.getFullYear(), month),
    end: new Date(now.getFullYear(), month + monthCount),
  };
}

function countDaysSince({ now }: Calendar, weekday: number): number {
  return (now.getDay() - weekday + 7) % 7;
}

function getWeek(calendar: Calendar, offset: number): DateRange {
  const elapsedDayCount = countDaysSince(calendar, calendar.firstWeekday);
  return getDays(calendar, 7 * offset - elapsedDayCount, 7);
}

function getYear(calendar: Calendar, offset: number): DateRange {
  return getMonths(calendar, 12 * offset - calendar.now.getMonth(), 12);
}

function combinePhrases(prefixes: string, nouns: string): string {
  return prefixes
    .split(',')
    .flatMap(prefix => nouns.split(',').map(noun => `${prefix} ${noun}`))
    .join(',');
}

const LAST =
  'last, letzte, letzten, letzter, letztes, vorige, vorigen, vergangene, vergangenen';
const THIS = 'this, diese, diesen, dieser, diesem, dieses';

/** The first matching rule applies, so longer phrases precede their parts. */
export const DATE_RULES: DateRule[] = [
  {
    phrases:
      'day before yesterday, vorgestern, avant-hier, anteayer, позавчера, 前天, 一昨日',
    getRange: calendar => getDays(calendar, -2),
  },
  {
    phrases: `yesterday morning, yesterday afternoon, yesterday evening, yesterday,
      gestern morgen, gestern nachmittag, gestern abend, gestern, gestrigen,
      ayer, ieri, ontem, gisteren, вчера, أمس, 昨天, 昨日, 어제`,
    getRange: calendar => getDays(calendar, -1),
  },
  {
    phrases: 'last night, letzte nacht',
    getRange: calendar => getDays(calendar, -1, 2),
  },
  {
    phrases: '0 days ago, 0 day ago, vor 0 tagen, vor 0 tag',
    getRange: (calendar, count) => getDays(calendar, -count),
  },
  {
    phrases: '0 weeks ago, 0 week ago, vor 0 wochen, vor 0 woche',
    getRange: (calendar, count) => getWeek(calendar, -count),
  },
  {
    phrases: 'last 0 days, past 0 days, letzten 0 tagen, letzten 0 tage',
    getRange: (calendar, count) => getDays(calendar, -count, count + 1),
  },
  { phrases: 'past week', getRange: calendar => getDays(calendar, -7, 8) },
  {
    phrases: combinePhrases(LAST, 'week, woche'),
    getRange: calendar => getWeek(calendar, -1),
  },
  {
    phrases: combinePhrases(LAST, 'month, monat'),
    getRange: calendar => getMonths(calendar, -1),
  },
  {
    phrases: combinePhrases(LAST, 'year, jahr'),
    isAmbiguous: true,
    getRange: calendar => getYear(calendar, -1),
  },
  {
    phrases: `today, this morning, this afternoon, this evening, heute morgen,
      heute nachmittag, heute abend, heute, heutigen, aujourd'hui, hoy, oggi,
      hoje, vandaag, сегодня, 今天, 今日, 오늘`,
    isAmbiguous: true,
    getRange: calendar => getDays(calendar, 0),
  },
  {
    phrases: combinePhrases(THIS, 'week, woche'),
    isAmbiguous: true,
    getRange: calendar => getWeek(calendar, 0),
  },
  {
    phrases: combinePhrases(THIS, 'month, monat'),
    isAmbiguous: true,
    getRange: calendar => getMonths(calendar, 0),
  },
  {
    phrases: combinePhrases(THIS, 'year, jahr'),
    isAmbiguous: true,
    getRange: calendar => getYear(calendar, 0),
  },
  ...WEEKDAYS.map((names, weekday): DateRule => ({
    phrases: combinePhrases(LAST, names),
    getRange: calendar =>
      getDays(calendar, -(countDaysSince(calendar, weekday) || 7)),
  })),
  ...WEEKDAYS.map((names, weekday): DateRule => ({
    phrases: names,
    isAmbiguous: true,
    getRange: calendar => getDays(calendar, -countDaysSince(calendar, weekday)),
  })),
  ...MONTHS.map((names, month): DateRule => ({
    phrases: combinePhrases('in, im', names),
    isAmbiguous: true,
    getRange: calendar =>
      getMonths(calendar, -((calendar.now.getMonth() - month + 12) % 12)),
  })),
];
