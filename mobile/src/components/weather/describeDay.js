/** The `sky` and `sea` labels of a forecast `day`. `sea` is null where `sea_c` is. */
export const describeDay = (day, { t, degrees }) => ({
  sky: t(`weather.symbols.${day.symbol}`),
  sea: day.sea_c === null ? null : t('weather.sea', { temperature: degrees(day.sea_c) }),
});
