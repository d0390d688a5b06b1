export function createPushGateway(_settings) {}
