// A column has a `schema` for its JSON value, and a `cell` type that says how a file writes it.
import * as contact from '@solferd/rules/contact.js';
import * as fields from '@solferd/rules/fields.js';
import { HOME_ZONE } from '@solferd/rules/zones.js';
import moment from 'moment-timezone';
import { z } from 'zod';

export const text = (maxLength = 200) => ({ cell: 'text', schema: fields.text(maxLength) });
export const prose = text(4000);
export const ref = text(100);
export const integer = (min, max) => ({ cell: 'number', schema: z.int().min(min).max(max) });
export const decimal = (min, max) => ({ cell: 'decimal', schema: z.number().min(min).max(max) });
export const money = { cell: 'money', schema: fields.amount };
export const flag = { cell: 'flag', schema: z.boolean() };
export const date = { cell: 'date', schema: fields.date };
export const time = { cell: 'time', schema: z.iso.time({ precision: -1, error: 'not_a_time' }) };
export const oneOf = (...values) => ({ cell: 'word', schema: z.enum(values) });
export const email = { cell: 'text', schema: contact.email };
export const phone = { cell: 'text', schema: contact.phone };
export const position = { lat: decimal(-90, 90), lng: decimal(-180, 180) };
export const shaped = (pattern, problem) => ({
  cell: 'text',
  schema: fields.text(20).toUpperCase().regex(pattern, problem),
});
export const iata = shaped(/^[A-Z]{3}$/, 'not_an_airport_code');
export const bookingNumber = { cell: 'booking number', schema: fields.digits(8, 'needs_8_digits') };

/** A time with no offset is on the clocks of `zoneOf(related)`. */
export const instantIn = (zoneOf) => ({
  cell: 'instant',
  zoneOf,
  schema: z.iso
    .datetime({ offset: true, local: true, error: 'not_an_instant', abort: true })
    .refine((value) => fields.date.safeParse(value.slice(0, 10)).success, 'not_an_instant'),
});
export const instant = instantIn(() => HOME_ZONE);

export const timeZone = {
  cell: 'text',
  schema: fields
    .text(60)
    .transform((name) => moment.tz.zone(name)?.name)
    .refine(Boolean, 'not_a_time_zone'),
};

export const mediaUrl = {
  cell: 'text',
  schema: fields.text(500).regex(/^(https:\/\/|\/media\/)/, 'not_a_media_address'),
};

export const listOf = (item, length) => ({
  cell: 'list',
  item,
  schema: length ? z.array(item.schema).length(length) : z.array(item.schema).max(100),
});

export const optional = (column, fallback = null) => ({
  ...column,
  optional: true,
  schema: column.schema.nullish().transform((value) => value ?? fallback),
});

/** Like `optional`, but an omitted column parses to undefined, so that `save` can keep the stored value. */
export const keepIfOmitted = (column) => ({
  ...column,
  optional: true,
  schema: column.schema.nullish(),
});

/**
 * Adds a rule that spans columns. `fault(record, related)` answers a cause if the rule is broken.
 * `related` has, by column, the rows that the references name. A value in error is undefined.
 */
export const checked = (column, fault) => ({ ...column, fault });

/** A column for each language, stored as one text. A missing language takes the other's. */
export const bilingual = (name, column) => ({
  [`${name}_nb`]: { ...column, translates: name },
  [`${name}_en`]: { ...optional(column), translates: name },
});

/** Names a row of `table` by its column `by`. That row's `id` is stored, in the column `as`. */
export const reference = (table, as, column = ref, by = 'ref', id = 'id') => ({
  ...column,
  references: { table, as, by, id },
});

export const destination = reference('destinations', 'destination_id');
export const hotel = checked(
  reference('hotels', 'hotel_id'),
  (_record, related) =>
    related.destination &&
    related.hotel.destination_id !== related.destination.id &&
    `"${related.hotel.ref}" is not at the destination "${related.destination.ref}"`,
);
export const booking = reference('bookings', 'booking_id', bookingNumber, 'booking_number');
export const airport = (as) => reference('airports', as, iata, 'iata', 'iata');

export const storedNameOf = (name, column) => column.references?.as ?? column.translates ?? name;

/** The names of the columns that tell a kind's rows apart. */
export const keyColumnsOf = ({ columns, key = ['ref'] }) =>
  Object.keys(columns).filter((name) => key.includes(storedNameOf(name, columns[name])));
