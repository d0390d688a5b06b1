import { useDispatch } from 'react-redux';

import { refreshTrip, refreshWeather } from '../store/trip/thunks';
import { useAccount } from './useAccount';

/** For pull to refresh on the screens that show the stored trip. */
export function useTripRefresh() {
  const dispatch = useDispatch();
  const { id } = useAccount();
  return () => Promise.all([dispatch(refreshTrip(id)), dispatch(refreshWeather(id))]);
}
