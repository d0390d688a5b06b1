export const AskTile = () => null;
