import type { SeededTestApp } from './renderApp';

/** After interruptDownload, the next pull page reports hasMore and the server goes offline. */
export function createDownloadInterrupter() {
  let isInterrupted = false;

  return {
    beforeLaunch: ({ device: { services }, server }: SeededTestApp) => {
      const sendRequest = services.fetch;
      services.fetch = async (...args) => {
        const response = await sendRequest(...args);
        const body = await response.clone().json();
        if (!isInterrupted || !('hasMore' in body)) {
          return response;
        }
        server.setMode('offline');
        return Response.json({ ...body, hasMore: true });
      };
    },
    interruptDownload: () => {
      isInterrupted = true;
    },
  };
}
