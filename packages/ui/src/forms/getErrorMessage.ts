/** Returns the first message in errors, which holds strings or Standard Schema issues. */
export function getErrorMessage(
  errors: readonly (string | { message: string } | undefined)[],
): string | undefined {
  const error = errors.find(Boolean);
  return typeof error === 'string' ? error : error?.message;
}
