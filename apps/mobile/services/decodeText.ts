function decodeUtf16(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let text = '';
  for (let offset = 2; offset + 1 < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, true));
  }
  return text;
}

/**
 * Decodes UTF-8, or the UTF-16LE of a spreadsheet's "Unicode text", without the
 * byte order mark. In a legacy encoding only the non-ASCII characters are lost.
 */
export function decodeText(bytes: Uint8Array): string {
  const isUtf16 = bytes[0] === 0xff && bytes[1] === 0xfe;
  return isUtf16 ? decodeUtf16(bytes) : new TextDecoder().decode(bytes);
}
