export const ListsTile = () => null;
