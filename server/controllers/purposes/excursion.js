export const excursionPurpose = { fields: {} };
