import { readdirSync } from 'node:fs';

const SCENES_DIRECTORY = new URL('scenes/', import.meta.url);

const modules = await Promise.all(
  readdirSync(SCENES_DIRECTORY).map((file) => import(new URL(file, SCENES_DIRECTORY))),
);

/**
 * Every screen in each of its states, for the screenshots and the WCAG check. A sequence maps scene
 * names to functions that run in order on one fresh install. Each takes `{ app, server }`, continues
 * from the previous scene in either language, and resolves once its own state shows.
 */
export const sequences = modules.flatMap((module) => module.sequences);

export const getSequenceTitle = (sequence) => Object.keys(sequence).join(', ');
