/** Formats sizes, durations and dates for the current locale. */
import { GIGABYTE, MEGABYTE, MINUTE_MS, SECOND_MS } from '../common/units';
import { getText, localeStore } from './text';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  full: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Hermes builds each formatter through the platform, too slow for list rows.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  date: Date,
  style: keyof typeof DATE_STYLES,
): string {
  const { formatLocale } = localeStore.getState();
  // A formatter keeps the time zone in which it was created.
  const cacheKey = `${formatLocale} ${style} ${date.getTimezoneOffset()}`;
  let formatter = dateFormatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(formatLocale, DATE_STYLES[style]);
    dateFormatters.set(cacheKey, formatter);
  }
  return formatter.format(date);
}

function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString(localeStore.getState().formatLocale, {
    maximumFractionDigits,
  });
}

export function formatRate(rate: number): string {
  return `${formatNumber(rate, 2)}×`;
}

export function formatBytes(bytes: number): string {
  if (bytes >= GIGABYTE) {
    return getText('unit.gigabytes', {
      value: formatNumber(bytes / GIGABYTE, 2),
    });
  }
  if (bytes >= MEGABYTE) {
    return getText('unit.megabytes', { value: formatNumber(bytes / MEGABYTE) });
  }
  return getText('unit.kilobytes', { value: formatNumber(bytes / 1000) });
}

/** Returns m:ss, or h:mm:ss from one hour. */
export function formatClockTime(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function formatApproximateDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return getText('unit.seconds', {
      seconds: Math.ceil(durationMs / SECOND_MS),
    });
  }
  const minutes = Math.round(durationMs / MINUTE_MS);
  return minutes < 60
    ? getText('unit.minutes', { minutes })
    : getText('unit.hours', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
}
