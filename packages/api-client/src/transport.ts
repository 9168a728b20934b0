import { ApiError, NetworkError, UnexpectedResponseError } from './errors';
import { errorCodeValues } from './schema.generated';
import type { ErrorBody } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

interface FetchResult<Data> {
  data?: Data;
  error?: { error?: ErrorBody } | null;
  response: Response;
}

type StartRequest<Data> = (signal: AbortSignal) => Promise<FetchResult<Data>>;

/** The top-level fields by which a response is recognised, with their JSON types. */
type ExpectedFields<Data> = Partial<
  Record<keyof Data, 'array' | 'object' | 'string' | 'boolean'>
>;

function getJsonType(value: unknown): string {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
}

function hasFields(data: unknown, expectedFields: object): boolean {
  const fields = new Map(Object.entries(data ?? {}));
  return Object.entries(expectedFields).every(
    ([name, type]) => getJsonType(fields.get(name)) === type,
  );
}

function convertFetchError(cause: Error): never {
  // openapi-fetch throws this when the body of a successful response is not JSON.
  if (cause.name === 'SyntaxError') {
    throw new UnexpectedResponseError(200);
  }
  throw new NetworkError('unreachable', { cause });
}

/** Uses a timer, because Hermes has no AbortSignal.timeout. It also covers reading the body. */
async function runWithTimeout<Data>(
  startRequest: StartRequest<Data>,
  timeoutMs: number,
): Promise<FetchResult<Data>> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Not an abort listener: fetch holds the signal, which would then hold the response.
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new NetworkError('timeout'));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([
      timeout,
      startRequest(controller.signal).catch(convertFetchError),
    ]);
  } finally {
    clearTimeout(timer);
  }
}

async function sendRequest<Data>(
  startRequest: StartRequest<Data>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<FetchResult<Data>> {
  const result = await runWithTimeout(startRequest, timeoutMs);
  const { ok, status } = result.response;
  if (ok) {
    return result;
  }
  const body = result.error?.error;
  if (
    body &&
    errorCodeValues.includes(body.code) &&
    typeof body.message === 'string'
  ) {
    throw new ApiError(status, body);
  }
  throw new UnexpectedResponseError(status);
}

export async function requestJson<Data>(
  startRequest: StartRequest<Data>,
  expectedFields: ExpectedFields<NoInfer<Data>>,
  timeoutMs?: number,
): Promise<Data> {
  const { data, response } = await sendRequest(startRequest, timeoutMs);
  if (data === undefined || !hasFields(data, expectedFields)) {
    throw new UnexpectedResponseError(response.status);
  }
  return data;
}

export async function requestNoContent(
  startRequest: StartRequest<unknown>,
  timeoutMs?: number,
): Promise<void> {
  const { response } = await sendRequest(startRequest, timeoutMs);
  if (response.status !== 204) {
    throw new UnexpectedResponseError(response.status);
  }
}

export async function requestJpeg(
  startRequest: StartRequest<ArrayBuffer>,
  timeoutMs: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data, response } = await sendRequest(startRequest, timeoutMs);
  if (!data || response.headers.get('Content-Type') !== 'image/jpeg') {
    throw new UnexpectedResponseError(response.status);
  }
  return new Uint8Array(data);
}
