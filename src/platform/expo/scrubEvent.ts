import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

export const BREADCRUMB_CATEGORY = 'app';

const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\b[a-z]+:\/\/\S+|\b(?:geo|maps|tel|mailto):\S+/gi, '[url]'],
  [/[^\s"'<>]+(?:@|%40)[^\s"'<>]+/g, '[email]'],
  [/\beyJ[\w.-]+|[\w-]{32,}/g, '[token]'],
  [/\d+\/\d+\/\d+/g, '[tile]'],
  [/-?\d+\.\d{2,}/g, '[number]'],
];

function scrubText(text: string | undefined): string | undefined {
  return REDACTIONS.reduce(
    (scrubbedText, [pattern, replacement]) => scrubbedText?.replace(pattern, replacement),
    text,
  );
}

/** Sentry's own breadcrumbs hold console arguments and request URLs. */
export function isAppBreadcrumb(breadcrumb: Breadcrumb): boolean {
  return breadcrumb.category === BREADCRUMB_CATEGORY;
}

/** Removes coordinates, tile paths, tokens and e-mail addresses, and the fields that hold data. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    message: scrubText(event.message),
    breadcrumbs: event.breadcrumbs?.filter(isAppBreadcrumb),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: scrubText(exception.value),
      })),
    },
  };
}
