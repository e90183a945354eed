/** Returns a formatter that caches per time zone, because constructing one is slow on Hermes. */
export function createZonedFormatter(
  locale: string,
  fields: Intl.DateTimeFormatOptions,
): (timeZone: string, timestamp: number) => string {
  const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

  function createFormatter(timeZone: string): Intl.DateTimeFormat {
    try {
      return new Intl.DateTimeFormat(locale, { ...fields, timeZone });
    } catch {
      // An old phone lacks recently named zones, such as Europe/Kyiv. Its own zone is the closest.
      return new Intl.DateTimeFormat(locale, fields);
    }
  }

  return (timeZone, timestamp) => {
    const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
    formattersByTimeZone.set(timeZone, formatter);
    return formatter.format(timestamp);
  };
}

/** Returns the wall-clock time as HH:MM, the format of an itinerary item's `time`. */
export const getLocalTime = createZonedFormatter('en-GB', {
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});
