export function watchChat(_listen) {}
