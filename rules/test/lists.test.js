import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { additions, linesOf, moves, POSITION_STEP, shownItems } from '../lists.js';

const idsOf = (items) => items.map(({ id }) => id);
const tripWith = (list_items, revision = 0) => ({ booking: { revision }, list_items });
const edited = (items, edits) => shownItems(tripWith(items), [], edits);
const itemsAt = (positions) =>
  edited(
    positions.map((position, at) => ({ id: `item-${at}`, list: 'pack', done: false, position })),
    [],
  );

test('a moved item ends where it was dropped, however crowded the positions are', () => {
  const positions = fc.array(fc.integer({ min: -4, max: 12 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(positions, fc.nat(), fc.nat(), (taken, from, to) => {
      const items = itemsAt(taken);
      const { id } = items[from % items.length];
      const index = to % items.length;
      const expected = idsOf(items).filter((other) => other !== id);
      expected.splice(index, 0, id);
      assert.deepEqual(idsOf(edited(items, moves(items, id, index))), expected);
    }),
    { seed: 2027, numRuns: 1000 },
  );
});

test('a move with room to spare is one edit, and one past either end is none', () => {
  const items = itemsAt([0, POSITION_STEP, 2 * POSITION_STEP]);
  assert.equal(moves(items, 'item-2', 1).length, 1);
  assert.deepEqual(moves(items, 'item-0', -1), []);
  assert.deepEqual(moves(items, 'item-2', 3), []);
});

test('pasted lines become one item each, at the top and in their order', () => {
  const lines = linesOf('- Hat\r\n\n  • Snorkel  \n-5 °C sleeping bag');
  assert.deepEqual(lines, ['Hat', 'Snorkel', '-5 °C sleeping bag']);

  const items = itemsAt([0]);
  const added = lines.map((text) => ({ id: text, text }));
  assert.deepEqual(idsOf(edited(items, additions('pack', items, added))), [...lines, 'item-0']);
});

test('an edit leaves every other item the same object', () => {
  const items = itemsAt([0, 1, 2]);
  const after = edited(items, [{ action: 'change', id: 'item-1', done: true }]);
  assert.deepEqual(
    after.map((item, at) => item === items[at]),
    [true, false, true],
  );
});

test('of the trip and an answer, the one with the later revision is shown', () => {
  const [item] = itemsAt([0]);
  const answers = [{ revision: 5, id: item.id, item: { ...item, done: true } }];
  assert.equal(shownItems(tripWith([item], 4), answers, [])[0].done, true);
  assert.equal(shownItems(tripWith([item], 6), answers, [])[0].done, false);
});
