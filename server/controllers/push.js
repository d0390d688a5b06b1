export async function deliverPush(_context, _delivery) {}
