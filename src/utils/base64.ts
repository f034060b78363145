// Hermes has these globals, but React Native's types do not declare them.
declare function atob(base64: string): string;
declare function btoa(binaryText: string): string;

/** Keeps `String.fromCharCode` within the engine's limit on the number of arguments. */
const CHUNK_BYTE_COUNT = 8192;

// pdf-lib's own base64 functions run in the interpreter and take several times as long.

export function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const byteCount = binaryText.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += 1) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}

export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(
      Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)),
    );
  }
  return btoa(chunks.join(''));
}

/** Applies `editText` to the decoded bytes, as a string with one character for each byte. */
export function editBase64(base64: string, editText: (binaryText: string) => string): string {
  return btoa(editText(atob(base64)));
}
