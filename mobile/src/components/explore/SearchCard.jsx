import { MAX_QUERY_LENGTH } from '@solferd/rules/search.js';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { sizes, spacing } from '../../theme';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { Input } from '../Field';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { DatesAndParty } from './DatesAndParty';

export function SearchCard({ wish, onChange, onFocus }) {
  const { t } = useWords();
  return (
    <Card gap="sm" role="search" style={styles.card}>
      <Row>
        <Input
          label={t('explore.where')}
          placeholder={t('explore.where')}
          value={wish.text}
          maxLength={MAX_QUERY_LENGTH}
          enterKeyHint="search"
          autoComplete="off"
          autoCorrect={false}
          onChange={(text) => onChange({ text, topic: undefined })}
          onFocus={onFocus}
          style={[styles.input, wish.text !== '' && styles.clearable]}
        />
        <View style={styles.lens}>
          <Icon name="magnify" size={24} />
        </View>
        {wish.text !== '' && (
          <IconButton
            icon="close-circle"
            variant="quiet"
            color="muted"
            label={t('explore.clear')}
            onPress={() => onChange({ text: '' })}
            style={styles.clear}
          />
        )}
      </Row>
      <DatesAndParty wish={wish} onChange={onChange} variant="tinted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  input: { flex: 1, paddingLeft: sizes.touch },
  clearable: { paddingRight: sizes.touch },
  lens: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: spacing.xs },
});
