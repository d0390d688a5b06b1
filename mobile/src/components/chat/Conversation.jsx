import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';

import { isFinal } from '../../api/client';
import { useAccount } from '../../hooks/useAccount';
import { useConversation } from '../../hooks/useConversation';
import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { selectMessages, selectUnsent, threadRead, threadWanted } from '../../store/chat/slice';
import { forAccount } from '../../store/pocket';
import { colors, spacing } from '../../theme';
import { ErrorState } from '../EmptyState';
import { Screen, screenContent } from '../Screen';
import { Skeleton } from '../Skeleton';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MissingNews } from './MissingNews';

/** Fetches what is new each time the thread comes into view, and counts it as read while it is. */
function useViewing(key, newest) {
  const dispatch = useDispatch();
  const { id } = useAccount();
  const focused = useIsFocused();
  const foreground = useSelector((state) => state.connection.foreground);

  useEffect(() => {
    if (focused) dispatch(forAccount(id, threadWanted({ key })));
  }, [dispatch, id, key, focused]);

  useEffect(() => {
    if (focused && foreground && newest)
      dispatch(forAccount(id, threadRead({ key, seen: newest })));
  }, [dispatch, id, key, focused, foreground, newest]);

  return () => dispatch(forAccount(id, threadWanted({ key })));
}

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
  const retry = useViewing(threadKey, messages[0]?.number);

  const hasItems = messages.length + unsent.length > 0;
  const isGone = problem && isFinal(problem);
  const unloaded = problem ? <ErrorState problem={problem} onRetry={retry} /> : <Skeleton />;

  return (
    <Screen
      {...top}
      scroll={false}
      offline={t('chat.offline')}
      footer={!isGone && <Composer threadKey={threadKey} />}>
      <Pinned>
        {pinned}
        {problem && (loaded || hasItems) && <MissingNews onRetry={retry} />}
      </Pinned>
      {hasItems ? (
        <MessageList thread={thread} unsent={unsent} messages={messages} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={screenContent}>
          {loaded ? empty : unloaded}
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
