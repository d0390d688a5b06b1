import { Redirect } from 'expo-router';
import { Fragment } from 'react';
import { useDispatch } from 'react-redux';

import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { usePocket } from '../../hooks/usePocket';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { UNREACHABLE } from '../../api/client';
import { refreshTrip } from '../../store/trip/thunks';
import { ErrorState } from '../EmptyState';
import { Screen } from '../Screen';
import { Skeleton } from '../Skeleton';

// Who may open the routes in each of these folders of app/.
const ROLES = { '(traveller)': 'traveller', '(staff)': 'guide' };

function AwaitedTrip({ account }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const online = useOnline();
  const problem = usePocket((pocket) => pocket.trip.problem);
  const retry = useTask(() => dispatch(refreshTrip(account)));
  return (
    <Screen title={t('tabs.trip')}>
      {problem || !online ? (
        <ErrorState
          problem={problem ?? { code: UNREACHABLE }}
          busy={retry.busy}
          onRetry={retry.run}
        />
      ) : (
        <Skeleton cards={2} picture={160} />
      )}
    </Screen>
  );
}

/** Lets in only this role, and a traveller only with a stored trip. Each account starts afresh. */
export function Gate({ allow, children }) {
  const account = useAccount();
  const hasTrip = usePocket((pocket) => Boolean(pocket.trip.data));
  if (account?.role !== allow) return <Redirect href="/" />;
  if (allow === 'traveller' && !hasTrip) return <AwaitedTrip account={account.id} />;
  return <Fragment key={account.id}>{children}</Fragment>;
}

/** A navigator's `screenLayout`, which gates each screen by its folder. */
export function gateScreen({ route, children }) {
  const role = ROLES[route.name.split('/')[0]];
  return role ? <Gate allow={role}>{children}</Gate> : children;
}
