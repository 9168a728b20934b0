import * as Sentry from '@sentry/react-native';

import { buildCrashEvent } from './crashEvent';
import { createSentryCrashReporter } from './crashReporter';

const DSN = 'https://key@sentry.forecount.test/1';
const SECRETS = ['4484280', '2140.5', 'Pump 2 hose', 'session-token'];

const fetchMock = jest.fn();

async function readSentBodies() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => String(request.body));
}

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
  globalThis.fetch = fetchMock;
});

afterEach(() => Sentry.getCurrentScope().setClient(undefined));

it('sends nothing without a DSN', async () => {
  createSentryCrashReporter(undefined).reportError(new Error('failure'));

  expect(await readSentBodies()).toEqual([]);
});

it('sends the stage and code of a failed sync', async () => {
  createSentryCrashReporter(DSN).reportSyncFailure({
    stage: 'push',
    code: 'internal_error',
    status: 500,
  });

  expect(await readSentBodies()).toEqual([
    expect.stringContaining('"sync.code":"internal_error"'),
  ]);
});

it.each<[string, (text: string) => unknown]>([
  ['a database error', (text) => new Error(`Failed query\nparams: ${text}`)],
  [
    'the cause of an error',
    (text) => new Error('failure', { cause: new Error(text) }),
  ],
  [
    'a message line that looks like a frame',
    (text) =>
      new Error(`Failed\n    at ${text} (app:///main.jsbundle:4484280:1)`),
  ],
  ['a thrown object', (text) => ({ note: text })],
  [
    'a breadcrumb or scope data',
    (text) => {
      Sentry.getCurrentScope().addBreadcrumb({ message: text }, 10);
      Sentry.setExtra('payload', text);
      Sentry.setTag('note', text);
      return new Error('failure');
    },
  ],
])(
  'sends no amount, quantity, note or token from %s',
  async (_source, createError) => {
    const reporter = createSentryCrashReporter(DSN);

    reporter.reportError(createError(SECRETS.join(',')));

    const bodies = await readSentBodies();
    expect(bodies).toHaveLength(1);
    // The timestamp is the only field whose digits can match by chance.
    const body = bodies.join().replace(/"timestamp":[\d.]+/, '');
    expect(SECRETS.filter((secret) => body.includes(secret))).toEqual([]);
  },
);

it('drops an event when Sentry is unreachable', async () => {
  const reporter = createSentryCrashReporter(DSN);
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  reporter.reportError(new RangeError('first'));
  await Sentry.flush();
  fetchMock.mockClear();

  reporter.reportError(new TypeError('second'));

  expect(await readSentBodies()).toEqual([
    expect.stringContaining('"type":"TypeError"'),
  ]);
});

it('keeps the bundle position of a frame', () => {
  const position = { filename: 'app:///main.jsbundle', lineno: 1, colno: 42 };

  const event = buildCrashEvent({
    type: undefined,
    exception: {
      values: [{ stacktrace: { frames: [{ ...position, function: 'save' }] } }],
    },
  });

  expect(event.exception?.values?.[0]?.stacktrace?.frames).toEqual([position]);
});
