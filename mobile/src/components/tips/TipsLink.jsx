export const TipsLink = () => null;
