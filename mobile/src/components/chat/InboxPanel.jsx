import { router } from 'expo-router';

import { chatRequests } from '../../api/chat';
import { useAccount } from '../../hooks/useAccount';
import { useRemote } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { NavyPanel } from '../NavyPanel';
import { Text } from '../Text';

export function InboxPanel() {
  const { t } = useWords();
  const { name } = useAccount();
  const inbox = useRemote(chatRequests.inbox()).currentData;
  const { promised, kept } = inbox?.today ?? {};

  return (
    <NavyPanel gap="xs">
      <Text variant="overline" color="gold">
        {inbox?.destination_name ?? name}
      </Text>
      <Row spread wrap gap="sm">
        <Text variant="title" color="onNavy" role="heading" aria-level={1}>
          {t('tabs.inbox')}
        </Text>
        <Button
          compact
          variant="glass"
          icon="bullhorn-outline"
          label={t('notice.new')}
          onPress={() => router.navigate('/notice')}
        />
      </Row>
      <Row gap="xs">
        <Icon name="clock-check-outline" size={16} color="mutedOnNavy" />
        <Text variant="label" color="mutedOnNavy">
          {promised > 0
            ? t('inbox.share', { percent: Math.floor((100 * kept) / promised), kept, promised })
            : t('inbox.goal')}
        </Text>
      </Row>
    </NavyPanel>
  );
}
