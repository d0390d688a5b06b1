export const SeatsTile = () => null;
