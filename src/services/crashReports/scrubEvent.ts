import type { ErrorEvent } from '@sentry/react-native';

const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/[^\s"'<>(),;:=/@]{1,64}(@|%40)[^\s"'<>(),;:/@]+/g, '[email]'],
  [/Bearer\s+[^\s"']+/gi, '[token]'],
  [/[\w-]{32,}/g, '[token]'],
  [/-?\d{1,3}\.\d{2,}/g, '[coordinate]'],
  [/[+(]?\d[\d\s().-]{5,}\d/g, '[number]'],
];

function scrubText(text: string | undefined): string | undefined {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result?.replace(pattern, replacement),
    text,
  );
}

/**
 * Removes coordinates, tokens, email addresses and phone numbers from the messages of `event`, and
 * drops the fields that can hold arbitrary application data.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: scrubText(exception.value),
      })),
    },
  };
}
