import { countBy, mapValues } from 'es-toolkit';

import { filterByStatus } from '../selectors.js';
import { diffObjects } from './compare.js';

const isSold = ({ booking_number, cancelled }) => Boolean(booking_number) && !cancelled;

const formatSeat = (code, flightRef) => `seat ${code} on ${flightRef}`;

function getStoredSeatOwners({ rows, rowsById }) {
  const owners = {};
  for (const { code, flight_id, traveller_id } of rows.seats) {
    if (!traveller_id) continue;
    const { booking_id, position } = rowsById.travellers[traveller_id];
    const { booking_number } = rowsById.bookings[booking_id];
    owners[formatSeat(code, rowsById.flights[flight_id].ref)] = [booking_number, position];
  }
  return owners;
}

/** Replays the feed's seat sales, because the table shows only each seat's latest owner. */
export function checkSeatOwners(snapshot) {
  const owners = {};
  const violations = [];
  for (const { kind, booking_number, data } of snapshot.journal.feeds[0]) {
    if (kind === 'seat_cancelled') {
      for (const { code } of data.seats) delete owners[formatSeat(code, data.flight)];
    } else if (kind === 'seat') {
      for (const { replaces } of data.seats) delete owners[formatSeat(replaces, data.flight)];
      for (const { code, traveller } of data.seats) {
        const seat = formatSeat(code, data.flight);
        if (owners[seat]) violations.push(`${seat} was sold while it had an owner`);
        owners[seat] = [booking_number, traveller];
      }
    }
  }
  return [...violations, ...diffObjects(owners, getStoredSeatOwners(snapshot))];
}

/** Returns each allotment's `capacity`, its `storedCount`, and a `soldCount` from the bookings. */
function getAllotments({ rows, rowsById }) {
  const allotments = {};
  function addAllotment(name, capacity, storedCount = 0) {
    allotments[name] = { capacity, storedCount, soldCount: 0 };
  }
  for (const { id, product_id, places, places_taken, rooms_taken } of rows.departures) {
    addAllotment(`departure ${id}`, places, places_taken);
    for (const room of rows.rooms.filter((candidate) => candidate.product_id === product_id)) {
      addAllotment(`room ${room.id} on ${id}`, room.stock, rooms_taken[room.id]);
    }
  }
  for (const { excursion_id, date, capacity, places_taken } of rows.excursion_dates) {
    addAllotment(`excursion ${excursion_id} on ${date}`, capacity, places_taken);
  }

  const partySizes = countBy(rows.travellers, (traveller) => traveller.booking_id);
  for (const { booking_id, departure_id, rooms } of rows.checkouts) {
    if (!isSold(rowsById.bookings[booking_id])) continue;
    allotments[`departure ${departure_id}`].soldCount += partySizes[booking_id];
    for (const { room_id, count } of rooms) {
      allotments[`room ${room_id} on ${departure_id}`].soldCount += count;
    }
  }
  const excursionBookings = filterByStatus(rows.excursion_bookings, 'confirmed');
  for (const { excursion_id, date, participants } of excursionBookings) {
    allotments[`excursion ${excursion_id} on ${date}`].soldCount += participants;
  }
  return allotments;
}

export const checkOverselling = (snapshot) =>
  Object.entries(getAllotments(snapshot))
    .filter(([, { soldCount, capacity }]) => soldCount > capacity)
    .map(([name, { soldCount, capacity }]) => `${name}: sold ${soldCount}, capacity ${capacity}`);

export function checkHolds(snapshot) {
  const { rows, rowsById, chargeAttempts } = snapshot;
  const { payments, refunds, excursion_bookings, tax_free_orders } = rows;
  const records = [chargeAttempts, payments, refunds, excursion_bookings, tax_free_orders].flat();
  const allotments = getAllotments(snapshot);
  return [
    ...filterByStatus(records, 'pending').map(({ id }) => `${id} is still pending`),
    ...rows.seats
      .filter((seat) => seat.held_by || !seat.traveller_id)
      .map(({ code, flight_id }) => `${formatSeat(code, flight_id)} is still held`),
    ...rows.checkouts
      .filter(
        ({ booking_id, holds_stock }) => holds_stock !== isSold(rowsById.bookings[booking_id]),
      )
      .map(
        ({ booking_id, holds_stock }) => `checkout ${booking_id}: holds_stock is ${holds_stock}`,
      ),
    ...diffObjects(
      mapValues(allotments, ({ soldCount }) => soldCount),
      mapValues(allotments, ({ storedCount }) => storedCount),
    ),
  ];
}
