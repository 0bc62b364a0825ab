/**
 * Returns `languageTag`, or English where that locale has other digits or another
 * calendar. Hermes on iOS ignores the options that would select Latin digits and
 * the Gregorian calendar, on which signs and axis ticks depend.
 */
export function getDisplayLocale(languageTag: string): string {
  const year = new Intl.DateTimeFormat(languageTag, {
    year: 'numeric',
    timeZone: 'UTC',
  }).format(0);
  if (year.includes('1970')) {
    return languageTag;
  }
  return languageTag.endsWith('-IN') ? 'en-IN' : 'en';
}
