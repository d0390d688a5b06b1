export async function cancelExtrasOf(_tx, _bookingId) {}
export async function cancelExtrasOnLegs(_tx, _legIds) {}
