export const TypicalWeather = () => null;
