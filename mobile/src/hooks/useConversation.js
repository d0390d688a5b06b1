import { messageDraft } from '@solferd/rules/messages.js';

import { messageDrafted, selectConversation } from '../store/chat/slice';
import { usePocket, usePocketDispatch } from './usePocket';

/** One field of a conversation, so that typing redraws nothing but the composer. */
export const useConversation = (key, field) =>
  usePocket((pocket) => selectConversation(pocket, key)[field]);

/** What is being written, kept in the pocket. It gives either a `text` to send or a `problem`. */
export function useMessageDraft(key) {
  const dispatch = usePocketDispatch();
  const typed = useConversation(key, 'draft');
  const { data, error } = messageDraft.safeParse({ text: typed });
  return {
    typed,
    text: data?.text,
    problem: error?.issues[0].message,
    change: (draft) => dispatch(messageDrafted({ key, draft })),
  };
}
