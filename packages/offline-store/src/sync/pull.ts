import { measureClock, type ClockMeasurement } from '../store/CorrectedClock';
import { storePullPage, type PullPage } from '../store/pullPage';
import { hasErrorCode } from './failures';
import type { SyncContext } from './syncContext';

interface PageResponse {
  page: PullPage;
  clockMeasurement: ClockMeasurement;
}

interface PageRequest {
  /** Resolves with the response headers; null for the last page and for a failure. */
  nextCursor: Promise<string | null>;
  response: Promise<PageResponse>;
}

async function fetchPage(
  context: SyncContext,
  since: string | null,
  onNextCursor: (cursor: string) => void,
): Promise<PageResponse> {
  const { organisationId, clock } = context.store;
  try {
    const requestTime = clock.getDeviceTime();
    const page = await context
      .getApiClient()
      .pullChanges({ organisationId, since, onNextCursor });
    return {
      page,
      clockMeasurement: measureClock(
        page.serverTime,
        requestTime,
        clock.getDeviceTime(),
      ),
    };
  } catch (error) {
    if (since === null || !hasErrorCode(error, 'invalid_cursor')) {
      throw error;
    }
    const response = await fetchPage(context, null, onNextCursor);
    return {
      ...response,
      page: { ...response.page, resetReason: 'access_changed' },
    };
  }
}

function startPageRequest(
  context: SyncContext,
  since: string | null,
): PageRequest {
  let resolveNextCursor: (cursor: string | null) => void;
  const nextCursor = new Promise<string | null>((resolve) => {
    resolveNextCursor = resolve;
  });
  const response = fetchPage(context, since, (cursor) =>
    resolveNextCursor(cursor),
  );
  // A proxy or CORS can hide the header, so the body also provides the cursor.
  response.then(
    ({ page }) => resolveNextCursor(page.hasMore ? page.cursor : null),
    () => resolveNextCursor(null),
  );
  return { nextCursor, response };
}

/** Pulls until no page remains. hasRequeuedOps is true after a server restore. */
export async function pullChanges(
  context: SyncContext,
  cursorSuffix: string,
): Promise<{ hasRequeuedOps: boolean }> {
  const { store } = context;
  const { cursor } = store.getSnapshot().syncState;
  let hasRequeuedOps = false;
  let request: PageRequest | null = startPageRequest(
    context,
    cursor === null ? null : cursor + cursorSuffix,
  );
  while (request) {
    const { response } = request;
    // One page downloads while the previous is written, which also bounds memory.
    const since: string | null = await request.nextCursor;
    request = since === null ? null : startPageRequest(context, since);
    const { page, clockMeasurement } = await response;
    await store.write((tx) => storePullPage(tx, page, clockMeasurement));
    hasRequeuedOps ||= page.resetReason === 'server_restored';
  }
  return { hasRequeuedOps };
}
