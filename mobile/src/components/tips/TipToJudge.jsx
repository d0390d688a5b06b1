import { StyleSheet } from 'react-native';

import { tipRequests } from '../../api/tips';
import { useOnline } from '../../hooks/useOnline';
import { useTipChange } from '../../hooks/useTipChange';
import { useWords } from '../../hooks/useWords';
import { haptics } from '../../utils/haptics';
import { Button } from '../Button';
import { Row } from '../Layout';
import { ProblemNotice } from '../Notice';
import { TipCard } from './TipCard';

const VERDICTS = [
  { status: 'declined', variant: 'secondary' },
  { status: 'published', variant: 'navy' },
];

export function TipToJudge({ tip }) {
  const { t } = useWords();
  const online = useOnline();
  const judge = useTipChange(haptics.success);

  return (
    <TipCard tip={tip}>
      <ProblemNotice problem={judge.problem} />
      <Row wrap gap="sm">
        {VERDICTS.filter(({ status }) => status !== tip.status).map(({ status, variant }) => (
          <Button
            key={status}
            compact
            variant={variant}
            label={t(`tips.verdict.${status}`, { context: tip.status })}
            disabled={judge.busy || !online}
            onPress={() => judge.run(tipRequests.judge(tip, status))}
            style={styles.verdict}
          />
        ))}
      </Row>
    </TipCard>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1 },
});
