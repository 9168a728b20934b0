import { createApiClient } from '@forecount/api-client';

import {
  cancelNativeRequest,
  startNativeRequest,
} from '@/test/nativeFetchModule';

const client = createApiClient({
  baseUrl: 'https://api.forecount.test',
  fetch,
  getToken: () => 'token',
});

it('sends the token and reads the body and headers', async () => {
  const page = { changes: {}, cursor: 'next', hasMore: true };
  const onNextCursor = jest.fn();
  startNativeRequest.mockResolvedValue({
    status: 200,
    body: JSON.stringify(page),
    headers: [['sync-cursor', 'next']],
  });

  const result = await client.pullChanges({
    organisationId: '1',
    onNextCursor,
  });

  expect(result).toEqual(page);
  expect(onNextCursor).toHaveBeenCalledWith('next');
  expect(startNativeRequest).toHaveBeenLastCalledWith(
    'https://api.forecount.test/sync/pull?organisationId=1',
    expect.objectContaining({ headers: [['authorization', 'Bearer token']] }),
    null,
  );
});

it('reports a native error as unreachable', async () => {
  startNativeRequest.mockRejectedValue(new Error('connection is offline'));

  await expect(client.getAccount()).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

it("reports a captive portal's page as an unexpected response", async () => {
  startNativeRequest.mockResolvedValue({
    status: 200,
    body: '<html>',
    headers: [['content-length', '6']],
  });

  await expect(client.getAccount()).rejects.toMatchObject({
    name: 'UnexpectedResponseError',
  });
});

it('cancels the native request at the timeout', async () => {
  jest.useFakeTimers();
  startNativeRequest.mockReturnValue(new Promise(() => {}));

  const result = client.getAccount().catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ reason: 'timeout' });
  expect(cancelNativeRequest).toHaveBeenCalledTimes(1);
});
