export async function eraseDueContacts(_context) {}
