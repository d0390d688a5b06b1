import { id } from '@solferd/rules/fields.js';
import { z } from 'zod';

export const idParam = z.object({ id });
