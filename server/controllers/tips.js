import { findTips } from '../models/tips.js';

async function pageOfTips(db, { limit, ...filter }) {
  const tips = await findTips(db, { ...filter, limit: limit + 1 });
  const items = tips.slice(0, limit);
  return { items, next_cursor: tips.length > limit ? items.at(-1).id : null };
}

export const listTips = ({ db }, { params, query, language }) =>
  pageOfTips(db, { ...query, destinationId: params.id, status: 'published', language });
