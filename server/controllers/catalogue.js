import { findProductJson } from '../models/catalogue.js';
import { notFound } from '../refusal.js';
import { todayAtHome } from '../time.js';

export async function showProduct(context, { params, language }) {
  const json = await findProductJson(context.db, params.id, todayAtHome(context), language);
  if (!json) throw notFound('Product');
  return json;
}
