import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { radii, spacing, variants } from '../../theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const MARKERS = {
  waiting: { icon: 'clock-outline', color: 'mutedOnNavy' },
  sent: { icon: 'check', color: 'mutedOnNavy' },
  delivered: { icon: 'check-all', color: 'mutedOnNavy' },
  answered: { icon: 'check-circle', color: 'gold' },
  refused: { icon: 'alert-circle', color: 'gold' },
};

const INKS = {
  own: { name: 'gold', text: 'onNavy', time: 'mutedOnNavy' },
  other: { name: 'orangeText', text: 'text', time: 'muted' },
};

/** A message. Those from the reader's own side have a `marker`, which says how far they have come. */
export function Bubble({ text, sentAt, sender, isNotice, marker }) {
  const { t, time } = useWords();
  const side = marker ? 'own' : 'other';
  const inks = INKS[side];
  return (
    <Column accessible gap="xs" style={[styles.bubble, styles[side]]}>
      {sender && (
        <Row gap="xs">
          {isNotice && <Icon name="bullhorn-outline" size={16} color={inks.name} />}
          <Text variant="label" color={inks.name}>
            {isNotice ? t('chat.noticeFrom', { name: sender }) : sender}
          </Text>
        </Row>
      )}
      <Text selectable color={inks.text}>
        {text}
      </Text>
      <Row gap="xs" wrap style={marker && styles.ownFoot}>
        <Text variant="caption" color={inks.time}>
          {time(sentAt)}
        </Text>
        {marker && (
          <>
            <Icon name={MARKERS[marker].icon} size={15} color={MARKERS[marker].color} />
            <Text variant="caption" color={MARKERS[marker].color}>
              {t(`chat.markers.${marker}`)}
            </Text>
          </>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  own: { ...variants.card.navy, alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  other: { ...variants.card.cream, alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  ownFoot: { justifyContent: 'flex-end' },
});
