export const ActivityStar = () => null;
