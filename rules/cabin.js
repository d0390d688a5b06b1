// A layout has `letters` across the cabin, with a space for each aisle, and rows numbered from 1
// to `row_count`, less its `skipped_rows`.

export const rowOf = (code) => parseInt(code, 10);

export const rowNumbers = (layout) =>
  Array.from({ length: layout.row_count }, (_, at) => at + 1).filter(
    (row) => !layout.skipped_rows.includes(row),
  );

export const seatLetters = (layout) => [...layout.letters.replaceAll(' ', '')];

/** Every seat, from the front and from the left. `taken` is a set of codes. */
export function seatsIn(layout, taken = new Set()) {
  const letters = seatLetters(layout);
  const seats = [];
  for (const row of rowNumbers(layout)) {
    const roomy = layout.legroom_rows.includes(row);
    const price = roomy ? layout.legroom_price : layout.standard_price;
    for (const letter of letters) {
      const code = row + letter;
      seats.push({
        code,
        class: roomy ? 'extra_legroom' : 'standard',
        price,
        taken: taken.has(code),
      });
    }
  }
  return seats;
}

export function placeInRow({ letters }, code) {
  const at = letters.indexOf(code.at(-1));
  if (at === 0 || at === letters.length - 1) return 'window';
  return [letters[at - 1], letters[at + 1]].includes(' ') ? 'aisle' : 'middle';
}

/** Side by side, with no aisle between. */
export const areBeside = ({ letters }, one, other) =>
  Math.abs(letters.indexOf(one.at(-1)) - letters.indexOf(other.at(-1))) === 1 &&
  rowOf(one) === rowOf(other);
