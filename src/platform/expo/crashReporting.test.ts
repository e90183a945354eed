import { randomBytes } from 'node:crypto';

import * as Sentry from '@sentry/react-native';
import { AxiosError } from 'axios';

import { startCrashReporting } from '@/platform/expo/crashReporting';

const ACCESS_TOKEN = `eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.${randomBytes(12).toString('base64url')}`;

const PRIVATE_VALUES = [
  ['a coordinate', '42.556731'],
  ['a tile path', '15/16523/12094'],
  ['an access token', ACCESS_TOKEN],
  ['an opaque token', randomBytes(32).toString('base64url')],
  ['an e-mail address', 'walker@example.com'],
];

// The real SDK runs. Only the `fetch` that would upload its envelopes is replaced.
const fetchMock = jest.fn(async () => ({ status: 200, headers: new Map() }));

async function getUploadedText() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, { body }]) => Buffer.from(body).toString()).join('\n');
}

beforeAll(() => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  globalThis.fetch = fetchMock;
});

beforeEach(() => fetchMock.mockClear());

test('Sentry is not started without a DSN', () => {
  startCrashReporting(undefined).reportError(new Error('Sync failed'));
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let crashReporting;

  beforeAll(() => {
    crashReporting = startCrashReporting('http://key@127.0.0.1/1');
  });

  afterAll(() => Sentry.close());

  test("an error is uploaded with the app's breadcrumbs", async () => {
    crashReporting.addBreadcrumb('session.started');
    crashReporting.reportError(new Error('Sync failed'));
    expect(await getUploadedText()).toMatch(/Sync failed.*session\.started/);
  });

  test('an event that fails to upload is dropped', async () => {
    fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
    crashReporting.reportError(new Error('Offline error'));
    await Sentry.flush();
    fetchMock.mockClear();

    crashReporting.reportError(new Error('Online error'));
    expect((await getUploadedText()).match(/O\w+line error/g)).toEqual(['Online error']);
  });

  describe.each(PRIVATE_VALUES)('%s is not uploaded', (_, value) => {
    async function expectScrubbedEvent() {
      const text = await getUploadedText();
      expect(text).toContain('"exception"');
      expect(text).not.toContain(value);
    }

    test('from an error message', async () => {
      crashReporting.reportError(new Error(`Cannot use "${value}"`, { cause: new Error(value) }));
      await expectScrubbedEvent();
    });

    test('from a failed request', async () => {
      const config = { url: `/${value}`, headers: { Authorization: value }, data: value };
      crashReporting.reportError(new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config));
      await expectScrubbedEvent();
    });

    test('from a thrown object', async () => {
      crashReporting.reportError({ detail: value });
      await expectScrubbedEvent();
    });

    test('from a console or request breadcrumb', async () => {
      Sentry.addBreadcrumb({ category: 'console', message: value });
      Sentry.addBreadcrumb({ category: 'xhr', data: { url: `/${value}` } });
      crashReporting.reportError(new Error('Render failed'));
      await expectScrubbedEvent();
    });
  });
});
