import { extractInviteCode, INVITE_CODE_LENGTH } from '@forecount/domain';

/** Returns the code in the input's text. A complete code pasted after previousCode replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const appendedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : '';
  const appendedCode = extractInviteCode(appendedText);
  return appendedCode.length === INVITE_CODE_LENGTH
    ? appendedCode
    : extractInviteCode(text);
}
