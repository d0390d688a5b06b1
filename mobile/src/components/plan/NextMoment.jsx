export const NextMoment = () => null;
