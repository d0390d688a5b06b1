import { useDispatch } from 'react-redux';

import { refreshTripAndWeather } from '../store/trip/thunks';
import { useAccount } from './useAccount';

/** For pull to refresh on the screens that show the stored trip. */
export function useTripRefresh() {
  const dispatch = useDispatch();
  const { id } = useAccount();
  return () => dispatch(refreshTripAndWeather(id));
}
