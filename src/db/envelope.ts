import { str as computeCrc32 } from "crc-32";

/** Android saves values above about 2 MB but cannot read them back. */
export const MAX_VALUE_BYTES = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const HEADER_LENGTH = '{"crc32":"00000000","content":'.length;

function formatHeader(json: string): string {
  const checksum = (computeCrc32(json) >>> 0).toString(16).padStart(8, "0");
  return `{"crc32":"${checksum}","content":`;
}

/**
 * Serializes `content` with a checksum. Every format version must keep this envelope, so that an
 * older app can tell newer data from damaged data.
 */
export function encodeValue(content: unknown): string {
  const json = JSON.stringify(content);
  return `${formatHeader(json)}${json}}`;
}

/** Returns the content of `value`, or `undefined` if `value` is absent or fails its checksum. */
export function decodeValue(value: string | undefined): unknown {
  if (!value?.endsWith("}")) return undefined;
  const json = value.slice(HEADER_LENGTH, -1);
  return json && value.startsWith(formatHeader(json)) ? JSON.parse(json) : undefined;
}

export function exceedsValueLimit(value: string): boolean {
  return (
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    new TextEncoder().encode(value).length > MAX_VALUE_BYTES
  );
}
