import { useState } from 'react';

import { tipRequests } from '../../api/tips';
import { useTipChange } from '../../hooks/useTipChange';
import { useWords } from '../../hooks/useWords';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { Pill } from '../Pill';
import { Confirm } from '../Sheet';
import { TipCard } from './TipCard';

const TONES = { pending: 'warning', published: 'good', declined: 'navy' };

export function OwnTip({ tip }) {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);
  const withdraw = useTipChange(() => setAsking(false));

  return (
    <TipCard tip={tip}>
      <Row spread wrap>
        <Pill tone={TONES[tip.status]} label={t(`tips.ownStatus.${tip.status}`)} />
        <IconButton
          icon="trash-can-outline"
          label={t('tips.delete')}
          onPress={() => setAsking(true)}
        />
      </Row>
      {asking && (
        <Confirm
          title={t('tips.deleteTitle')}
          message={t('tips.deleteMessage')}
          confirmLabel={t('tips.delete')}
          task={{ ...withdraw, run: () => withdraw.run(tipRequests.withdraw(tip.id)) }}
          onClose={() => setAsking(false)}
        />
      )}
    </TipCard>
  );
}
