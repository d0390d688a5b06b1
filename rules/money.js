const NO_BREAK_SPACE = '\u00a0';

/** Whole øre as kroner: `12 345 kr`, or `12 345,50 kr` when there are øre. */
export function formatMoney(amount, language) {
  const size = Math.abs(amount);
  const kroner = String(Math.floor(size / 100)).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  const mark = language === 'nb' ? ',' : '.';
  const decimals = size % 100 ? mark + String(size % 100).padStart(2, '0') : '';
  return `${amount < 0 ? '−' : ''}${kroner}${decimals}${NO_BREAK_SPACE}kr`;
}

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
