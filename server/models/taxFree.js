import sql from 'sql-template-tag';

export const taxFreeOrdersOfTrip = (_lang) => sql`select where false`;
