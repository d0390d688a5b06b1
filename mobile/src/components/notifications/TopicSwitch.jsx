import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useWords } from '../../hooks/useWords';
import { selectWanted, topicSwitched } from '../../store/notifications/slice';
import { colors, radii } from '../../theme';
import { haptics } from '../../utils/haptics';
import { Column, Row } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';

/** The whole row is the switch, since the phones' own is too small for a thumb. */
export function TopicSwitch({ topic }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const on = useSelector((state) => selectWanted(state, topic));

  function flip() {
    haptics.pick();
    dispatch(topicSwitched({ topic, on: !on }));
  }

  return (
    <Tap role="switch" aria-checked={on} onPress={flip}>
      <Row>
        <Column grow gap="none">
          <Text variant="strong">{t(`notifications.topics.${topic}.title`)}</Text>
          <Text variant="small" color="muted">
            {t(`notifications.topics.${topic}.detail`)}
          </Text>
        </Column>
        <View style={[styles.track, on && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.navy },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.card },
});
