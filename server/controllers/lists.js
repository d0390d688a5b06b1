export async function seedLists(_tx, _bookingId) {}
