import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { checkoutRequests } from '../../api/checkout';
import { ContactStep } from '../../components/booking/ContactStep';
import { DepartureStep } from '../../components/booking/DepartureStep';
import { RoomsStep } from '../../components/booking/RoomsStep';
import { SummaryStep } from '../../components/booking/SummaryStep';
import { TravellersStep } from '../../components/booking/TravellersStep';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useDraft } from '../../hooks/useDraft';
import { useRemote } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';
import { draftOpened } from '../../store/booking/slice';

const STEPS = {
  travellers: TravellersStep,
  rooms: RoomsStep,
  contact: ContactStep,
  summary: SummaryStep,
};

function Awaited({ query }) {
  const { t } = useWords();
  return (
    <Screen title={t('booking.title')} offline={t('booking.offline')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export default function BookingWizardScreen() {
  const dispatch = useDispatch();
  const { id } = useLocalSearchParams();
  const focused = useIsFocused();
  const draft = useDraft();
  const isOurs = draft.product?.id === id;
  const listing = useRemote(checkoutRequests.departures(id));
  const chosen = useRemote(
    isOurs && draft.departure_id && checkoutRequests.departure(draft.departure_id),
  );
  const name = listing.currentData?.name;

  // A link can open the wizard with no draft behind it.
  useEffect(() => {
    if (focused && name && !isOurs) dispatch(draftOpened({ product: { id, name } }));
  }, [dispatch, focused, id, isOurs, name]);

  if (!name || !isOurs) return <Awaited query={listing} />;
  const withdrawn = chosen.error?.code === 'not_found';
  if (draft.step === 'departure' || withdrawn) {
    return <DepartureStep listing={listing.currentData} chosen={chosen.currentData} />;
  }
  if (!chosen.currentData) return <Awaited query={chosen} />;
  const Step = STEPS[draft.step];
  return <Step departure={chosen.currentData} />;
}
