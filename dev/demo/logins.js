import { readJson, readTable } from './content/index.js';

export const DEMO_BOOKINGS = readJson('bookings');
export const DEMO_GUIDES = readTable('guides').map((guide) => ({ ...guide, ref: guide.email }));
