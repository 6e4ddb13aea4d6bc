import chardet from 'chardet';
import iconv from 'iconv-lite';

const ENCODING_PATTERN = /^(UTF-|windows-1252$|ISO-8859-1$)/;
const MAX_SAMPLE_BYTES = 16 * 1024;

export function decodeText(bytes: Buffer): string {
  // chardet takes half a second a megabyte, and only non-ASCII bytes tell these encodings apart.
  const sample = bytes
    .filter((byte, index) => byte > 127 || (bytes[index - 1] ?? 0) > 127)
    .subarray(0, MAX_SAMPLE_BYTES);
  return iconv.decode(
    bytes,
    chardet.analyse(sample).find(({ name }) => ENCODING_PATTERN.test(name))?.name ?? 'UTF-8',
  );
}
