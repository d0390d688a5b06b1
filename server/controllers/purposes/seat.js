export const seatPurpose = { fields: {} };
