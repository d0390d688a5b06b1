export const MAX_PICTURE_BYTES = 3_000_000;

const SIGNATURES = {
  jpg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8/,
  webp: /^RIFF.{4}WEBP/s,
  avif: /^.{4}ftypavif/s,
};

/** The file extension for a picture's bytes. Anything else, such as a Wi-Fi login page, has none. */
export function pictureFormat(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(start));
}
