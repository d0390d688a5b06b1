import { seatsCloseAt } from '@solferd/rules/cutoffs.js';
import { needsSeat } from '@solferd/rules/seating.js';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { extrasRequests } from '../../api/extras';
import { Button, IconButton } from '../../components/Button';
import { LegChoice } from '../../components/extras/LegChoice';
import { NotOnThisTrip } from '../../components/extras/NotOnThisTrip';
import { Loaded } from '../../components/Loaded';
import { Screen, screenContent } from '../../components/Screen';
import { Cabin } from '../../components/seats/Cabin';
import { CabinSkeleton } from '../../components/seats/CabinSkeleton';
import { Legend } from '../../components/seats/Legend';
import { PartyNotes } from '../../components/seats/PartyNotes';
import { SeatBar } from '../../components/seats/SeatBar';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLegSale } from '../../hooks/useLegSale';
import { useOnline } from '../../hooks/useOnline';
import { useTrip } from '../../hooks/usePocket';
import { useRemote } from '../../hooks/useRemote';
import { useSeatPicks } from '../../hooks/useSeatPicks';
import { useWords } from '../../hooks/useWords';

function SeatMap({ legs }) {
  const { t } = useWords();
  const online = useOnline();
  const pageRef = useRef(null);
  const [legId, setLegId] = useState(useLocalSearchParams().leg);
  const sale = useLegSale(legs, seatsCloseAt, legId);
  const query = useRemote(extrasRequests.seatMap(sale.leg.id));
  const seating = useSeatPicks(sale, query.currentData);
  const { sitters, found, act } = seating;
  const disabled = !online || !sale.open;

  // On a short screen the button moves to the top bar, so that the first rows are visible.
  const isShortScreen = useIsShortScreen();
  const canSeatTogether = Boolean(query.currentData) && sale.open && sitters.length > 1;
  const togetherButtonProps = {
    icon: 'account-group-outline',
    label: t('seats.together'),
    disabled,
    onPress: () => act({ type: 'gathered' }),
  };

  return (
    <Screen
      scroll={false}
      title={t('seats.title')}
      subtitle={sale.flight}
      offline={t('seats.offline')}
      action={canSeatTogether && isShortScreen && <IconButton {...togetherButtonProps} />}
      footer={sale.open && <SeatBar sale={sale} seating={seating} />}>
      <ScrollView ref={pageRef} tabIndex={0} contentContainerStyle={screenContent}>
        <LegChoice sale={sale} texts="seats" onChange={setLegId} />
        <PartyNotes sale={sale} />
        <Loaded query={query} skeleton={<CabinSkeleton />}>
          {(map) => (
            <>
              {canSeatTogether && !isShortScreen && (
                <Button compact variant="secondary" {...togetherButtonProps} />
              )}
              <Legend layout={map.layout} sitters={sitters} />
              <Cabin
                key={sale.leg.id}
                map={map}
                sitters={sitters}
                found={found}
                pageRef={pageRef}
                disabled={disabled}
                act={act}
              />
            </>
          )}
        </Loaded>
      </ScrollView>
    </Screen>
  );
}

export default function SeatMapScreen() {
  const { t } = useWords();
  const { legs, travellers, booking } = useTrip();
  const mapped = legs.filter((leg) => leg.has_seat_map);
  return mapped.length > 0 && travellers.some((one) => needsSeat(one, booking.end_date)) ? (
    <SeatMap legs={mapped} />
  ) : (
    <NotOnThisTrip title={t('seats.title')} reason={t('seats.none')} />
  );
}
