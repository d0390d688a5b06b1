export const GuidebookTile = () => null;
