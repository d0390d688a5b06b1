import { ALERT_TOPICS } from '@solferd/rules/topics.js';
import { useSelector } from 'react-redux';

import { useRole } from '../../hooks/useAccount';
import { useParts } from '../../hooks/useParts';
import { useWords } from '../../hooks/useWords';
import { selectPermission } from '../../store/notifications/slice';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { Text } from '../Text';
import { AllowButton } from './AllowButton';
import { TopicSwitch } from './TopicSwitch';

const SWITCHES = { ...ALERT_TOPICS, traveller: [...ALERT_TOPICS.traveller, 'reminders'] };

function Choices() {
  const { t } = useWords();
  const { notifications } = useParts();
  const role = useRole();
  const permission = useSelector(selectPermission);
  if (permission === 'granted')
    return SWITCHES[role].map((topic) => <TopicSwitch key={topic} topic={topic} />);

  return permission === 'refused' ? (
    <>
      <Text color="muted">{t('notifications.refused')}</Text>
      <Button
        compact
        variant="secondary"
        label={t('notifications.openSettings')}
        onPress={notifications.openSettings}
      />
    </>
  ) : (
    <>
      <Text color="muted">{t(`notifications.why.${role}`)}</Text>
      <AllowButton />
    </>
  );
}

export function NotificationSettings() {
  const { t } = useWords();
  return (
    <Section overline={t('notifications.title')}>
      <Card gap="lg">
        <Choices />
      </Card>
    </Section>
  );
}
