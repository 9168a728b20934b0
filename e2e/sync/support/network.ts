/** Replaces the network for one request. Each call of forward delivers it to the server. */
export type Interceptor = (
  forward: () => Promise<Response>,
  request: Request,
) => Promise<Response>;

export async function dropRequest(): Promise<Response> {
  throw new TypeError('Network request failed');
}

export const dropResponse: Interceptor = async (forward) => {
  await (await forward()).arrayBuffer();
  return dropRequest();
};

export const repeatRequest: Interceptor = async (forward) => {
  const [response, duplicateResponse] = await Promise.all([
    forward(),
    forward(),
  ]);
  await duplicateResponse.arrayBuffer();
  return response;
};

/** Applies interceptor to one request for pathname, after skipCount such requests. */
export function interceptOnce(
  pathname: string,
  interceptor: Interceptor,
  skipCount = 0,
): Interceptor {
  let requestIndex = -1;
  return (forward, request) => {
    if (new URL(request.url).pathname !== pathname) {
      return forward();
    }
    requestIndex += 1;
    return requestIndex === skipCount
      ? interceptor(forward, request)
      : forward();
  };
}
