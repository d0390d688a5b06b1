/** Converts a cart or order line to a `PriceBox` line. */
export const toPriceLine = ({ name, qty, price }) => ({
  label: `${qty} × ${name}`,
  amount: qty * price,
});
