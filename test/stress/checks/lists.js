import { omit, pick } from 'es-toolkit';

import { diffCounts, diffObjects } from './compare.js';

/** Returns the items, by id, that result from applying each edit once and in order. */
function replayEdits(edits) {
  const itemsById = {};
  for (const edit of edits) {
    const fields = omit(edit, ['action', 'client_id']);
    itemsById[edit.id] ??= fields;
    if (edit.action === 'change') Object.assign(itemsById[edit.id], fields);
    else itemsById[edit.id].deleted = edit.action === 'delete';
  }
  return itemsById;
}

export function checkListEdits({ journal, rows, rowsById }) {
  const expectedItems = replayEdits(journal.listEdits);
  const formatEdit = ({ client_id }) => `edit ${client_id}`;
  return [
    ...diffObjects(expectedItems, pick(rowsById.list_items, Object.keys(expectedItems))),
    ...diffCounts(journal.listEdits.map(formatEdit), rows.list_edits.map(formatEdit)),
  ];
}
