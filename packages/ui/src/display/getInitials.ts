/** Returns the first letter or digit of the first two words of name, in upper case. */
export function getInitials(name: string): string {
  return name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
