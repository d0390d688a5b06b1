export async function escalateOverdue(_context) {}
