import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { colors, navyFade } from '../../theme';
import { Button } from '../Button';
import { Column } from '../Layout';
import { NavyPanel } from '../NavyPanel';
import { Picture } from '../Picture';
import { NextMoment } from '../plan/NextMoment';
import { Text } from '../Text';
import { Countdown } from './Countdown';

const PICTURE_HEIGHT = 240;

function Greeting({ status }) {
  const { t } = useWords();
  return (
    <Column gap="xs">
      <Text variant="section" color="gold">
        {t(`trip.greeting.${status}`)}
      </Text>
      {status !== 'travelling' && <Text color="mutedOnNavy">{t(`trip.afterword.${status}`)}</Text>}
    </Column>
  );
}

export function TripHero({ status }) {
  const { t, dateRange } = useWords();
  const { booking, destination, legs } = useTrip();
  const over = status === 'completed' || status === 'cancelled';
  const fliesOut = legs.some((leg) => leg.direction === 'out');

  return (
    <NavyPanel style={destination.photo_url && styles.belowPicture}>
      <Picture url={destination.photo_url} style={styles.picture}>
        <LinearGradient
          colors={navyFade}
          locations={[0.35, 0.72, 1]}
          style={StyleSheet.absoluteFill}
        />
      </Picture>
      <Column gap="none">
        <Text variant="title" color="onNavy" role="heading" aria-level={1}>
          {destination.name}
        </Text>
        <Text
          variant="label"
          color="mutedOnNavy">{`${destination.country} · ${dateRange(booking.start_date, booking.end_date)}`}</Text>
      </Column>
      {over || status === 'travelling' ? (
        <Greeting status={status} />
      ) : (
        <Countdown
          to={booking.departure_at}
          label={t('trip.countdown', { context: fliesOut ? undefined : booking.type })}
        />
      )}
      {over ? (
        <Button label={t('trip.findNext')} onPress={() => router.navigate('/explore')} />
      ) : (
        <NextMoment />
      )}
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  belowPicture: { paddingTop: PICTURE_HEIGHT * 0.62 },
  picture: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: PICTURE_HEIGHT,
    backgroundColor: colors.navy,
  },
});
