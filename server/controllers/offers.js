export async function refreshOffers(_tx, _changed) {}
export async function refreshSearchWords(_tx, _changed) {}
