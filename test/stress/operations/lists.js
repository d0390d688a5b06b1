import { randomUUID } from 'node:crypto';

import { LISTS } from '@solferd/rules/lists.js';

import { pickBuyer } from '../fixtures.js';

function createEdit({ random, operationIndex }, previousEdits) {
  const fields = { text: `Item ${operationIndex}`, done: random.bool(), position: operationIndex };
  const recentAdditions = previousEdits.filter(({ action }) => action === 'add').slice(-4);
  if (recentAdditions.length === 0 || random.bool({ likelihood: 20 })) {
    return { action: 'add', id: randomUUID(), list: random.pickone(LISTS), ...fields };
  }
  const addition = random.pickone(recentAdditions);
  const changes = Object.entries(fields).map(([name, value]) => ({
    action: 'change',
    id: addition.id,
    [name]: value,
  }));
  // Repeating the addition undoes a delete.
  return random.pickone([...changes, { action: 'delete', id: addition.id }, addition]);
}

export function editList(context) {
  const { fixtures, journal, random } = context;
  const { id, client } = random.bool() ? random.pickone(fixtures.guests) : pickBuyer(context);

  return client.runExclusive(async () => {
    const previousEdits = journal.listEdits.filter(({ booking_id }) => booking_id === id);
    const edit = { ...createEdit(context, previousEdits), booking_id: id, client_id: randomUUID() };
    const { status } = await client.post('/lists/edits', edit);
    if (status === 200) journal.listEdits.push(edit);

    // A delayed duplicate of the previous edit must not overwrite this one.
    if (previousEdits.length > 0 && random.bool({ likelihood: 10 })) {
      await client.post('/lists/edits', previousEdits.at(-1));
    }
  });
}
