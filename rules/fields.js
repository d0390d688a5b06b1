// Building blocks of every schema. A problem's message is a code, which the app translates.
import { z } from 'zod';

import { MAX_AMOUNT } from './limits.js';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const optionalText = (maxLength) =>
  z
    .string({ error: 'required' })
    .trim()
    .max(maxLength, { error: 'too_long', abort: true })
    .refine((value) => !UNSTORABLE.test(value), 'unreadable_character');

export const text = (maxLength) => optionalText(maxLength).min(1, 'required');

/** Digits as people type them, with spaces anywhere. */
export const digits = (length, problem) =>
  text(40)
    .transform((value) => value.replace(/\s/g, ''))
    .refine((value) => value.length === length && /^\d+$/.test(value), problem);

export const id = z.uuid({ error: 'not_an_id' }).toLowerCase();

export const date = z.iso
  .date({ error: 'not_a_date', abort: true })
  .refine((value) => value >= '1900' && value < '2200', 'not_a_date');

export const amount = z.int().min(0).max(MAX_AMOUNT);

/** Returns an array refinement that fails if two items have the same value in `field`. */
export const createUniquenessCheck = (field) => (items) =>
  new Set(items.map((item) => item[field])).size === items.length;
