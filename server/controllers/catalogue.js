import { findProduct } from '../models/catalogue.js';
import { notFound } from '../refusal.js';
import { todayAtHome } from '../time.js';

export async function showProduct(context, { params, language }) {
  const product = await findProduct(context.db, params.id, todayAtHome(context), language);
  if (!product) throw notFound('Product');
  return product;
}
