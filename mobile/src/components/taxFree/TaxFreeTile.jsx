export const TaxFreeTile = () => null;
