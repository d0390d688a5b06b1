import { useDispatch, useSelector } from 'react-redux';

import { useWords } from '../../hooks/useWords';
import { accountChosen } from '../../store/accounts/slice';
import { selectPocket } from '../../store/pocket';
import { Choice } from '../Choice';

export function AccountChoice({ account, selected }) {
  const { t, dateRange, facts } = useWords();
  const dispatch = useDispatch();
  const trip = useSelector((state) => selectPocket(state, account.id)?.trip.data);
  const booking = trip?.booking;

  return (
    <Choice
      title={trip?.destination.name ?? account.name ?? t('tabs.trip')}
      detail={
        booking
          ? facts(dateRange(booking.start_date, booking.end_date), booking.booking_number)
          : t(`profile.roles.${account.role}`)
      }
      selected={selected}
      onPress={() => dispatch(accountChosen(account.id))}
    />
  );
}
