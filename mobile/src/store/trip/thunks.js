import { problemOf, UNREACHABLE } from '../../api/client';
import { tripRequests } from '../../api/trip';
import { call } from '../call';
import { forAccount, selectPocket } from '../pocket';
import { selectLanguage } from '../settings/slice';
import { forecastFailed, forecastReceived, tripProblemChanged, tripReceived } from './slice';

export const refreshTrip = (account) => async (dispatch, getState) => {
  const stored = () => selectPocket(getState(), account)?.trip;
  const language = selectLanguage(getState());

  function outcomeOf({ status, data, etag }) {
    if (status !== 304 && !data?.booking) return tripProblemChanged({ code: UNREACHABLE });
    const overtaken =
      data?.booking.revision < stored()?.data?.booking.revision ||
      language !== selectLanguage(getState());
    return data && !overtaken ? tripReceived({ data, etag }) : tripProblemChanged(null);
  }

  const outcome = await dispatch(call(tripRequests.trip(stored()?.etag), account)).then(
    outcomeOf,
    (error) => tripProblemChanged(problemOf(error)),
  );
  dispatch(forAccount(account, outcome));
};

export const refreshWeather = (account) => async (dispatch, getState) => {
  const destination = selectPocket(getState(), account)?.trip.data?.destination;
  if (!destination) return;
  const outcome = await dispatch(call(tripRequests.weather(destination.id))).then(
    ({ data }) =>
      Array.isArray(data) ? forecastReceived(data) : forecastFailed({ code: UNREACHABLE }),
    (error) => forecastFailed(problemOf(error)),
  );
  dispatch(forAccount(account, outcome));
};

/** Sequential, because the forecast request needs the trip's destination. */
export const refreshTripAndWeather = (account) => async (dispatch) => {
  await dispatch(refreshTrip(account));
  await dispatch(refreshWeather(account));
};
