import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useWords } from '../hooks/useWords';
import { colors, radii, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS = {
  good: 'check-circle-outline',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
};

export function Notice({ tone = 'navy', icon, title, message, children }) {
  const { ink, tint } = tones[tone];
  const isError = tone === 'bad';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} color={ink} />
      <Column grow gap="xs">
        {title && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="label" color={ink}>
            {message}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}

/** Explains a problem from the API, if there is one. */
export function ProblemNotice({ problem }) {
  const { explain } = useWords();
  return problem ? <Notice tone="bad" message={explain(problem)} /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
});
