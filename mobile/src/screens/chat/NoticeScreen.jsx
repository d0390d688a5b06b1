import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { chatRequests } from '../../api/chat';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AudienceChoice } from '../../components/chat/AudienceChoice';
import { DraftCounter } from '../../components/chat/DraftCounter';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { Loaded } from '../../components/Loaded';
import { ProblemNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useMessageDraft } from '../../hooks/useConversation';
import { useOnline } from '../../hooks/useOnline';
import { useRemote } from '../../hooks/useRemote';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { call } from '../../store/call';
import { sizes } from '../../theme';
import { haptics } from '../../utils/haptics';
import { goBack } from '../../utils/navigation';

export default function NoticeScreen() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const account = useAccount();
  const online = useOnline();
  const query = useRemote(chatRequests.audiences());
  const draft = useMessageDraft('notice');
  const [audience, setAudience] = useState({ kind: 'everyone' });
  // It changes only with the text, so that sending again after a lost answer doubles nothing.
  const [clientId, setClientId] = useState(randomUUID);
  const [reached, setReached] = useState(0);

  const { kind, id } = audience;
  const chosen =
    kind === 'everyone'
      ? query.currentData
      : query.currentData?.[kind].find((option) => option.id === id);
  const count = chosen?.bookings ?? 0;

  function write(text) {
    draft.change(text);
    setClientId(randomUUID());
  }

  const sending = useTask(async () => {
    const notice = {
      client_id: clientId,
      text: draft.text,
      [kind === 'hotels' ? 'hotel_id' : 'flight_id']: id,
    };
    const { data } = await dispatch(call(chatRequests.notice(notice), account.id));
    haptics.success();
    draft.change('');
    setReached(data.bookings);
  });

  if (reached > 0) {
    return (
      <Screen
        title={t('notice.title')}
        footer={<Button label={t('common.done')} onPress={goBack} />}>
        <EmptyState
          icon="check"
          tone="good"
          title={t('notice.sent', { count: reached })}
          message={t('notice.afterwards')}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <ProblemNotice problem={sending.problem} />
      <Button
        icon="send"
        label={t('notice.send', { count })}
        busy={sending.busy}
        disabled={!online || !draft.text || count === 0}
        onPress={sending.run}
      />
    </>
  );

  return (
    <Screen title={t('notice.title')} offline={t('notice.offline')} footer={footer}>
      <Card gap="xs">
        <Field
          multiline
          label={t('notice.text')}
          placeholder={t('notice.example')}
          value={draft.typed}
          onChange={write}
          style={styles.text}
        />
        <DraftCounter draft={draft} />
      </Card>
      <Loaded query={query} skeleton={<Skeleton cards={1} />}>
        {(audiences) => (
          <AudienceChoice audiences={audiences} value={audience} onChange={setAudience} />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 2 * sizes.control, maxHeight: 4 * sizes.control },
});
