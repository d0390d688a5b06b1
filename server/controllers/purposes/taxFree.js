export const taxFreePurpose = { fields: {} };
