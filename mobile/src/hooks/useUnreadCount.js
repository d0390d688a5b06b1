import { chatRequests, OWN_THREAD } from '../api/chat';
import { selectUnread } from '../store/chat/slice';
import { useRole } from './useAccount';
import { usePocket } from './usePocket';
import { useRemote } from './useRemote';

/** A traveller's unread messages from the guides, or the threads that wait for a guide. */
export function useUnreadCount() {
  const inbox = useRemote(useRole() === 'guide' && chatRequests.inbox());
  const unread = usePocket((pocket) => selectUnread(pocket, OWN_THREAD));
  return inbox.currentData?.waiting ?? unread;
}
