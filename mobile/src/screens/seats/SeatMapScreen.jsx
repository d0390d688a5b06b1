import { seatsCloseAt } from '@solferd/rules/cutoffs.js';
import { needsSeat } from '@solferd/rules/seating.js';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { extrasRequests } from '../../api/extras';
import { Button } from '../../components/Button';
import { LegChoice } from '../../components/extras/LegChoice';
import { NotOnThisTrip } from '../../components/extras/NotOnThisTrip';
import { Loaded } from '../../components/Loaded';
import { Screen, screenContent } from '../../components/Screen';
import { Cabin } from '../../components/seats/Cabin';
import { Legend } from '../../components/seats/Legend';
import { PartyNotes } from '../../components/seats/PartyNotes';
import { SeatBar } from '../../components/seats/SeatBar';
import { Skeleton } from '../../components/Skeleton';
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

  return (
    <Screen
      scroll={false}
      title={t('seats.title')}
      subtitle={sale.flight}
      offline={t('seats.offline')}
      footer={sale.open && <SeatBar sale={sale} seating={seating} />}>
      <ScrollView ref={pageRef} tabIndex={0} contentContainerStyle={screenContent}>
        <LegChoice sale={sale} texts="seats" onChange={setLegId} />
        <PartyNotes sale={sale} />
        <Loaded query={query} skeleton={<Skeleton cards={1} picture={120} lines={12} />}>
          {(map) => (
            <>
              {sale.open && sitters.length > 1 && (
                <Button
                  compact
                  variant="secondary"
                  icon="account-group-outline"
                  label={t('seats.together')}
                  disabled={disabled}
                  onPress={() => act({ type: 'gathered' })}
                />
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
