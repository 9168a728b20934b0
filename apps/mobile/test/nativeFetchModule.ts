// The native side of Expo's fetch. Import it before the first request.

interface NativeReply {
  status: number;
  body: string;
  headers?: [string, string][];
}

export const startNativeRequest = jest.fn<Promise<NativeReply>, unknown[]>();
export const cancelNativeRequest = jest.fn();

class NativeResponse extends globalThis.expo.SharedObject {
  reply: NativeReply = { status: 0, body: '' };

  get status() {
    return this.reply.status;
  }

  get _rawHeaders() {
    return this.reply.headers ?? [];
  }

  async text() {
    return this.reply.body;
  }
}

class NativeRequest {
  private readonly response: NativeResponse;

  constructor(response: NativeResponse) {
    this.response = response;
  }

  async start(...request: unknown[]) {
    this.response.reply = await startNativeRequest(...request);
  }

  cancel() {
    cancelNativeRequest();
  }
}

Object.assign(globalThis.expo.modules, {
  ExpoFetchModule: { NativeRequest, NativeResponse },
});
