import { readdirSync } from 'node:fs';

const FOLDER = new URL('scenes/', import.meta.url);

const files = await Promise.all(readdirSync(FOLDER).map((file) => import(new URL(file, FOLDER))));

/**
 * Every screen in each of its states, by name. A scene takes `{ app, server }`, brings the app to
 * that state in either language, and waits until it shows. Screenshots and access checks use them.
 */
export const scenes = Object.assign({}, ...files.map((file) => file.scenes));
