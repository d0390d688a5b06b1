// A layout has `letters` across the cabin, with a space for each aisle, and rows numbered from 1
// to `row_count`, less its `skipped_rows`.

export const rowOf = (code) => parseInt(code, 10);

export const rowNumbers = (layout) =>
  Array.from({ length: layout.row_count }, (_, at) => at + 1).filter(
    (row) => !layout.skipped_rows.includes(row),
  );

export const seatLetters = (layout) => [...layout.letters.replaceAll(' ', '')];

/** Every seat, from the front and from the left. */
export const seatsIn = (layout) =>
  rowNumbers(layout).flatMap((row) => {
    const kind = layout.legroom_rows.includes(row)
      ? { class: 'extra_legroom', price: layout.legroom_price }
      : { class: 'standard', price: layout.standard_price };
    return seatLetters(layout).map((letter) => ({ code: row + letter, ...kind }));
  });

export function placeInRow({ letters }, code) {
  const at = letters.indexOf(code.at(-1));
  if (at === 0 || at === letters.length - 1) return 'window';
  return [letters[at - 1], letters[at + 1]].includes(' ') ? 'aisle' : 'middle';
}

/** Side by side, with no aisle between. */
export const areBeside = ({ letters }, one, other) =>
  Math.abs(letters.indexOf(one.at(-1)) - letters.indexOf(other.at(-1))) === 1 &&
  rowOf(one) === rowOf(other);
