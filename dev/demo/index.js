import { renderMedia } from '../art/index.js';
import { seedCatalogue } from './catalogue/index.js';

export { seedCatalogue };

const mediaOf = (catalogue) =>
  Object.values(catalogue)
    .flat()
    .flatMap((row) => row.media_urls ?? row.photo_url ?? row.image_url ?? []);

export async function seedDemo(context, { mainOnly } = {}) {
  await renderMedia(mediaOf(await seedCatalogue(context, { mainOnly })));
}
