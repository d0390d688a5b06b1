import { seedBasics } from './basics.js';

export const seedDemo = (context) => seedBasics(context);
