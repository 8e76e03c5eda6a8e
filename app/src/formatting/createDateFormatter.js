import { createIntlCache } from './createIntlCache';

/** The date half of createFormatter. A date is `YYYY-MM-DD`, and a time is epoch milliseconds. */
export function createDateFormatter(locale) {
  const getFormat = createIntlCache(Intl.DateTimeFormat, locale);

  // Dates are formatted in UTC because a cached format keeps the time zone that it was built in.
  function formatDate(date, options) {
    return getFormat({ ...options, timeZone: 'UTC' }).format(new Date(`${date}T12:00:00Z`));
  }

  function formatTime(time, options) {
    return getFormat({ ...options, hour: 'numeric', minute: '2-digit' }).format(time);
  }

  return {
    shortDate: (date) => formatDate(date, { day: 'numeric', month: 'short' }),
    date: (date) => formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' }),
    longDate: (date) => formatDate(date, { day: 'numeric', month: 'long', year: 'numeric' }),
    weekday: (date) => formatDate(date, { weekday: 'long' }),
    weekdayDate: (date) => formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' }),
    month: (date) => formatDate(date, { month: 'long' }),
    shortMonth: (date) => formatDate(date, { month: 'short' }),
    monthYear: (date) => formatDate(date, { month: 'long', year: 'numeric' }),
    /** `monthNumber` runs from 1 to 12; `width` is long, short or narrow. */
    monthName: (monthNumber, width = 'long') =>
      formatDate(`2000-${String(monthNumber).padStart(2, '0')}-01`, { month: width }),
    time: (time) => formatTime(time),
    dateTime: (time) => formatTime(time, { day: 'numeric', month: 'short' }),
  };
}
