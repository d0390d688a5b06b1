import { renderMedia } from '../art/index.js';
import { seedLogins } from './bookings.js';
import { buildCatalogue, importCatalogue } from './catalogue/index.js';

const mediaOf = (catalogue) =>
  Object.values(catalogue)
    .flat()
    .flatMap((row) => row.media_urls ?? row.photo_url ?? row.image_url ?? []);

/** A catalogue of another size (see `buildCatalogue`). It names pictures, and draws none. */
export const seedCatalogue = async (context, options) =>
  importCatalogue(context, await buildCatalogue(context.clock.now(), options));

/**
 * Brings the database and the pictures up to date, from whatever state they are in. `mainOnly`
 * keeps to the main destinations, with no bookings or guides.
 */
export async function seedDemo(context, { mainOnly, onProgress } = {}) {
  const progressOf = (job) => (done, total) => onProgress?.(job, done / total);
  const catalogue = await buildCatalogue(context.clock.now(), { mainOnly });
  await Promise.all([
    importCatalogue(context, catalogue, progressOf('catalogue')),
    renderMedia(mediaOf(catalogue), progressOf('pictures')),
  ]);
  if (!mainOnly) await seedLogins(context);
}
