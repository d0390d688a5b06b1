import { Redirect } from 'expo-router';
import { Fragment } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { usePocket } from '../../hooks/usePocket';
import { TripPlaceholder } from '../trip/TripPlaceholder';

// Who may open the routes in each of these directories of app/.
const ROLES = { '(traveller)': 'traveller', '(staff)': 'guide' };

/** Lets in only this role, and a traveller only with a stored trip. Each account starts afresh. */
export function Gate({ allow, children }) {
  const account = useAccount();
  const hasTrip = usePocket((pocket) => Boolean(pocket.trip.data));
  if (account?.role !== allow) return <Redirect href="/" />;
  if (allow === 'traveller' && !hasTrip) return <TripPlaceholder />;
  return <Fragment key={account.id}>{children}</Fragment>;
}

/** A navigator's `screenLayout`, which gates each screen by its directory. */
export function gateScreen({ route, children }) {
  const role = ROLES[route.name.split('/')[0]];
  return role ? <Gate allow={role}>{children}</Gate> : children;
}
