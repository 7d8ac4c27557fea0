import { captureException, init } from '@sentry/react-native';
import { createCrashReporter } from './createCrashReporter';
import { scrubEvent } from './scrubEvent';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn(), init: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

beforeEach(() => jest.clearAllMocks());

it.each([undefined, ''])('leaves Sentry off when the DSN is %p', (dsn) => {
  createCrashReporter(dsn);

  expect(init).not.toHaveBeenCalled();
});

it('starts Sentry with scrubbing and without breadcrumbs', () => {
  createCrashReporter(DSN);

  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: DSN, beforeSend: scrubEvent, maxBreadcrumbs: 0 }),
  );
});

it('passes a reported error to Sentry', () => {
  const error = new Error('render failed');

  createCrashReporter(DSN).reportError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});
