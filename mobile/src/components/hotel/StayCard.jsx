import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Column } from '../Layout';
import { Picture } from '../Picture';
import { Section } from '../Section';

export function StayCard({ hotel, roomType }) {
  const { t } = useWords();
  return (
    <Card flush>
      {hotel.photo_url && <Picture url={hotel.photo_url} style={styles.picture} />}
      <Column style={styles.body}>
        <Section overline={t('hotel.yourStay')} title={hotel.name}>
          {roomType && <FactRow icon="bed-outline" label={t('trip.room')} value={roomType} />}
          <FactRow icon="login" label={t('hotel.checkIn')} value={hotel.check_in} />
          <FactRow icon="logout" label={t('hotel.checkOut')} value={hotel.check_out} />
        </Section>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9 },
  body: { padding: spacing.xl },
});
