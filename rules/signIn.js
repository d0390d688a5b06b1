import { z } from 'zod';

import { contact, email } from './contact.js';
import { digits, id } from './fields.js';
import { CODE_LENGTH } from './limits.js';

export const travellerSignIn = z.object({ booking_number: digits(8, 'needs_8_digits'), contact });

export const guideSignIn = z.object({ email });

export const codeEntry = z.object({
  challenge_id: id,
  code: digits(CODE_LENGTH, 'needs_6_digits'),
});
