import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { colors, navyFade, spacing } from '../../theme';
import { Button } from '../Button';
import { Column } from '../Layout';
import { NavyPanel } from '../NavyPanel';
import { Picture } from '../Picture';
import { NextMoment } from '../plan/NextMoment';
import { Text } from '../Text';
import { Countdown } from './Countdown';
import { Greeting } from './Greeting';

// Relative to the window, so that the first cards stay in view on a small phone.
const PICTURE_HEIGHT_RATIO = 0.28;
const MAX_PICTURE_HEIGHT = 260;
const TITLE_OVERLAP_RATIO = 0.28;

function TripStatus({ status }) {
  const { t } = useWords();
  const { booking, legs } = useTrip();
  const outboundLeg = legs.find((leg) => leg.direction === 'out');

  if (status === 'completed' || status === 'cancelled') {
    return (
      <>
        <Greeting status={status} />
        <Button label={t('trip.findNext')} onPress={() => router.navigate('/explore')} />
      </>
    );
  }
  // Before departure, a cancelled return flight leaves the countdown in place.
  const relevantLegs = status === 'travelling' ? legs : [outboundLeg];
  if (relevantLegs.some((leg) => leg?.status === 'cancelled')) {
    return (
      <>
        <Greeting status="flightCancelled" />
        <Button label={t('trip.getHelp')} onPress={() => router.navigate('/ask')} />
      </>
    );
  }
  return (
    <>
      {status === 'travelling' ? (
        <Greeting status={status} />
      ) : (
        <Countdown
          to={booking.departure_at}
          label={t('trip.countdown', { context: outboundLeg ? undefined : booking.type })}
        />
      )}
      <NextMoment />
    </>
  );
}

export function TripHero({ status }) {
  const { dateRange } = useWords();
  const { booking, destination } = useTrip();
  const { height: windowHeight } = useWindowDimensions();
  const pictureHeight = Math.min(
    Math.round(windowHeight * PICTURE_HEIGHT_RATIO),
    MAX_PICTURE_HEIGHT,
  );
  const pictureLayout = {
    height: pictureHeight,
    marginBottom: -pictureHeight * TITLE_OVERLAP_RATIO,
  };

  return (
    <NavyPanel>
      {destination.photo_url && (
        <Picture url={destination.photo_url} style={[styles.picture, pictureLayout]}>
          <LinearGradient
            colors={navyFade}
            locations={[0.4, 0.76, 1]}
            style={StyleSheet.absoluteFill}
          />
        </Picture>
      )}
      <Column gap="none">
        <Text variant="title" color="onNavy" role="heading" aria-level={1}>
          {destination.name}
        </Text>
        <Text variant="label" color="mutedOnNavy">
          {destination.country !== destination.name && `${destination.country} · `}
          {dateRange(booking.start_date, booking.end_date)}
        </Text>
      </Column>
      <TripStatus status={status} />
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  picture: {
    marginHorizontal: -spacing.xl,
    marginTop: -spacing.xl,
    backgroundColor: colors.navy,
  },
});
