export const drawGoods = () =>
  '<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600"><path d="M0 0h600v600H0z" fill="#fde8d7"/></svg>';
