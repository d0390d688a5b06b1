export const filterByStatus = (rows, status) => rows.filter((row) => row.status === status);

/** Returns the snapshot's bookings that were made through a checkout and have been paid for. */
export const getPaidAppBookings = ({ rows, rowsById }) =>
  rows.checkouts
    .map(({ booking_id }) => rowsById.bookings[booking_id])
    .filter(({ paid_amount }) => paid_amount > 0);
