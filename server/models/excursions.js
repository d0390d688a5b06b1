import sql from 'sql-template-tag';

export const excursionBookingsOfTrip = (_lang) => sql`select where false`;
