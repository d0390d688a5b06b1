export const decimal = (number, language) =>
  String(Math.round(number * 100) / 100).replace('.', language === 'nb' ? ',' : '.');

export const litres = (ml, language) => `${decimal(ml / 1000, language)}\u00a0l`;
