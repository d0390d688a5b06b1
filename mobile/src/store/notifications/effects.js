export function watchNotifications(_listen) {}
