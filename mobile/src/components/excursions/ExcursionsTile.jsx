export const ExcursionsTile = () => null;
