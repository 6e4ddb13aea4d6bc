/** Counts the ASCII `character` in `bytes`, to size up a text before a parser allocates for it. */
export function countBytes(bytes: Uint8Array, character: string): number {
  const characterCode = character.charCodeAt(0);
  let count = 0;
  for (let index = 0; index < bytes.length; index++) if (bytes[index] === characterCode) count++;
  return count;
}
