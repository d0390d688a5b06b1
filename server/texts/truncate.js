/** Limits `text` to `maxLength` code points, including a trailing ellipsis if it was cut. */
export function truncateText(text, maxLength) {
  // A code point is at most two UTF-16 units, so the rest of a huge input is never iterated.
  const codePoints = [...text.slice(0, 2 * (maxLength + 1))];
  if (codePoints.length <= maxLength) return text;
  return `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
