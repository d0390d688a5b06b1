export function watchGuidebook(_listen) {}
