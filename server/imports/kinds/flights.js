import { msOf } from '@solferd/rules/dates.js';

import { cancelLostSeats } from '../../controllers/extras.js';
import { saveFlights, saveFlightStatus } from '../../controllers/flights.js';
import { findFlightIdsByLayout } from '../../models/flights.js';
import * as column from '../columns.js';

const { checked, instantIn, keepIfOmitted, optional, text } = column;

const rowNumbers = optional(column.listOf(column.integer(1, 99)), []);

const arrivalFault = (departure, arrival) =>
  msOf(arrival) <= msOf(departure) && 'the arrival is not after the departure';

export const flightKinds = {
  'seat-layouts': {
    table: 'seat_layouts',
    columns: {
      ref: column.ref,
      aircraft: text(),
      letters: column.shaped(/^[A-Z]{1,5}( [A-Z]{1,5}){1,2}$/, 'not_seat_letters'),
      row_count: column.integer(1, 99),
      skipped_rows: rowNumbers,
      exit_rows: rowNumbers,
      legroom_rows: rowNumbers,
      standard_price: column.money,
      legroom_price: column.money,
    },
    async after(tx, layoutIds) {
      await cancelLostSeats(tx, await findFlightIdsByLayout(tx.db, layoutIds));
    },
  },

  flights: {
    table: 'flights',
    columns: {
      ref: column.ref,
      flight_no: text(10),
      from_iata: column.airport('from_iata'),
      to_iata: column.airport('to_iata'),
      scheduled_dep: instantIn(({ from_iata }) => from_iata?.time_zone),
      scheduled_arr: checked(
        instantIn(({ to_iata }) => to_iata?.time_zone),
        (flight) => arrivalFault(flight.scheduled_dep, flight.scheduled_arr),
      ),
      // Removing the layout refunds all sold seats, so it requires an explicit null.
      seat_layout: keepIfOmitted(column.reference('seat_layouts', 'seat_layout_id')),
      updated_at: column.instant,
    },
    save: saveFlights,
  },

  'flight-status': {
    table: 'flights',
    key: ['flight_id'],
    columns: {
      flight: column.reference('flights', 'flight_id'),
      status: column.oneOf('scheduled', 'delayed', 'boarding', 'departed', 'landed', 'cancelled'),
      latest_dep: keepIfOmitted(instantIn(({ flight }) => flight?.from_zone)),
      latest_arr: checked(
        keepIfOmitted(instantIn(({ flight }) => flight?.to_zone)),
        (report, { flight }) =>
          arrivalFault(report.latest_dep ?? flight?.scheduled_dep, report.latest_arr),
      ),
      terminal: keepIfOmitted(text(10)),
      gate: keepIfOmitted(text(10)),
      updated_at: column.instant,
    },
    save: saveFlightStatus,
  },
};
