/** Returns the code with which a native module rejected, if any. */
export function getNativeErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}
