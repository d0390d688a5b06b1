import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { isFinal } from '../../api/client';
import { useConversation } from '../../hooks/useConversation';
import { usePocket } from '../../hooks/usePocket';
import { useThreadSync } from '../../hooks/useThreadSync';
import { useWords } from '../../hooks/useWords';
import { selectMessages, selectUnsent } from '../../store/chat/slice';
import { colors, spacing } from '../../theme';
import { ErrorState } from '../EmptyState';
import { RetryNotice } from '../RetryNotice';
import { Screen, screenContent } from '../Screen';
import { Composer } from './Composer';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageList } from './MessageList';

/** On a small phone, the keyboard or large text would leave no room for the messages. */
function Pinned({ children }) {
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  return typing ? null : (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={styles.pinned}
      contentContainerStyle={styles.pinnedContent}>
      {children}
    </ScrollView>
  );
}

/**
 * A thread's screen, for traveller and guide alike. `pinned` stays above the messages, and `empty`
 * shows while there are none. Other props are the top bar's.
 */
export function Conversation({ threadKey, pinned, empty, ...top }) {
  const { t } = useWords();
  const thread = useConversation(threadKey, 'thread');
  const loaded = useConversation(threadKey, 'loaded');
  const problem = useConversation(threadKey, 'problem');
  const messages = usePocket((pocket) => selectMessages(pocket, threadKey));
  const unsent = usePocket((pocket) => selectUnsent(pocket, threadKey));
  const retry = useThreadSync(threadKey, messages[0]?.number);

  const hasItems = messages.length + unsent.length > 0;
  const unavailable = problem && isFinal(problem);
  const stale = problem && (loaded || hasItems);
  const placeholder = problem ? (
    <ErrorState problem={problem} onRetry={retry} />
  ) : (
    <ConversationSkeleton />
  );

  return (
    <Screen
      {...top}
      scroll={false}
      offline={t('chat.offline')}
      footer={!unavailable && <Composer threadKey={threadKey} />}>
      {(pinned || stale) && (
        <Pinned>
          {pinned}
          {stale && <RetryNotice message={t('chat.stale')} onRetry={retry} />}
        </Pinned>
      )}
      {hasItems ? (
        <MessageList thread={thread} unsent={unsent} messages={messages} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={screenContent}>
          {loaded ? empty : placeholder}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  pinnedContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
