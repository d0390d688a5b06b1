import sql from 'sql-template-tag';

export const seatsOfLeg = sql`select where false`;
