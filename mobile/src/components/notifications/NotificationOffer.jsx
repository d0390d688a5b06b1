import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useRole } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { offerAnswered, selectOfferOpen } from '../../store/notifications/slice';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Layout';
import { LinkRow } from '../LinkRow';
import { AllowButton } from './AllowButton';

/** Says what notifications are for before the phone asks, since iOS asks only once. */
export function NotificationOffer({ style }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const role = useRole();
  if (!useSelector(selectOfferOpen)) return null;

  return (
    <Card style={style}>
      <LinkRow
        icon="bell-ring-outline"
        tone="orange"
        title={t(`notifications.offer.${role}`)}
        detail={t(`notifications.why.${role}`)}
      />
      <Row wrap gap="xs">
        <AllowButton style={styles.answer} />
        <Button
          compact
          variant="quiet"
          label={t('notifications.notNow')}
          onPress={() => dispatch(offerAnswered())}
          style={styles.answer}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
