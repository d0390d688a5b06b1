import CRC32 from 'crc-32';

const FORMAT_VERSION = 1;

/** The text of one AsyncStorage entry: `{ version, checksum, data }` as JSON. */
export function serialiseEntry(data) {
  const checksum = CRC32.str(JSON.stringify(data));
  return JSON.stringify({ version: FORMAT_VERSION, checksum, data });
}

/** The entry's `data`, or undefined if `text` is missing, corrupt or of another format version. */
export function parseEntry(text) {
  try {
    const { version, checksum, data } = JSON.parse(text);
    const isValid = version === FORMAT_VERSION && checksum === CRC32.str(JSON.stringify(data));
    return isValid ? data : undefined;
  } catch {
    return undefined;
  }
}
