/** Returns the first letters of the first and last word of `name`, in upper case. */
export function getInitials(name) {
  const [first, ...rest] = name.split(/\s+/).map(([letter]) => letter);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}
