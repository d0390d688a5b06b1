import { findProductJson } from '../models/catalogue.js';
import { notFound } from '../refusal.js';
import { todayAtHome } from '../time.js';

export async function showProduct(context, { params, language }) {
  const today = todayAtHome(context);
  const json = await findProductJson(context.db, { id: params.id, today, language });
  if (!json) throw notFound('Product');
  return json;
}
