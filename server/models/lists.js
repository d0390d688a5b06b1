import sql from 'sql-template-tag';

export const listItemsOfTrip = sql`select where false`;
