// An item is `{ id, list, text, done, position }`. An edit names one item by its `id`, and sets
// only the fields that it carries, so two phones' edits to different fields both hold.
import { z } from 'zod';

import { id, text } from './fields.js';
import { MAX_LIST_TEXT_LENGTH } from './limits.js';

export const LISTS = ['check', 'pack'];

/** The room between neighbours' positions, which lets a move change only the item that moved. */
export const POSITION_STEP = 1024;

export const itemText = text(MAX_LIST_TEXT_LENGTH);

const fields = z.object({ text: itemText, done: z.boolean(), position: z.int32() });
const naming = (action) => ({ client_id: id, action: z.literal(action), id });

export const listEdit = z.discriminatedUnion('action', [
  fields.extend({ ...naming('add'), list: z.enum(LISTS) }),
  fields.partial().extend(naming('change')),
  z.object(naming('delete')),
]);

/** Adding an item that was deleted brings it back as it was, which is how a delete is undone. */
export function afterEdit(item, { action, ...given }) {
  if (action === 'add') return { ...given, ...item, deleted: false };
  return item && { ...item, ...given, ...(action === 'delete' && { deleted: true }) };
}

const inListOrder = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

/**
 * The items that a phone shows: those of its copy of the trip, then the server's `answers` to its
 * edits (`{ revision, id, item }`) where they are newer, then the `edits` that it has yet to send.
 */
export function shownItems(trip, answers, edits) {
  const items = new Map(trip.list_items.map((item) => [item.id, item]));
  for (const answer of answers) {
    if (answer.revision > trip.booking.revision) items.set(answer.id, answer.item);
  }
  for (const edit of edits) items.set(edit.id, afterEdit(items.get(edit.id), edit));
  return [...items.values()].filter((item) => item && !item.deleted).sort(inListOrder);
}

export const latestRevision = (trip, answers) =>
  Math.max(trip.booking.revision, ...answers.map(({ revision }) => revision));

/** Each edit takes one revision, so a longer step means that something else has changed too. */
export const skipsChanges = (trip, answers, answer) =>
  answer.revision > latestRevision(trip, answers) + 1;

const BULLET = /^[-*•–]\s+/;

/** One item for each line, without the bullets that come along from a note or a message. */
export const linesOf = (pasted) =>
  pasted
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => line.trim().replace(BULLET, ''))
    .filter(Boolean);

/** The edits that put new items (`{ id, text }`) at the top of a list, in the order given. */
export const additions = (list, items, added) =>
  added.map((item, at) => ({
    action: 'add',
    ...item,
    list,
    done: false,
    position: (items[0]?.position ?? 0) - (added.length - at) * POSITION_STEP,
  }));

function positionBetween(above, below) {
  if (!above) return below.position - POSITION_STEP;
  if (!below) return above.position + POSITION_STEP;
  return Math.max(above.position + 1, Math.floor((above.position + below.position) / 2));
}

/** The edits that move an item to `index`. Where there is no room, those below it give way. */
export function moves(items, movedId, index) {
  const others = items.filter((item) => item.id !== movedId);
  if (!items[index] || items[index].id === movedId) return [];

  const placed = [{ id: movedId, position: positionBetween(others[index - 1], others[index]) }];
  for (const item of others.slice(index)) {
    const taken = placed.at(-1).position;
    if (item.position > taken) break;
    placed.push({ id: item.id, position: taken + 1 });
  }
  return placed.map((place) => ({ action: 'change', ...place }));
}
