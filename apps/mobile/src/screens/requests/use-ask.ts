import { useAction, type Action } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { owesAnswer } from '../../requests/request';
import { useActiveRequests } from './use-requests';

/** Asks a member, or everyone, to check in and opens the ask. While one waits, it only opens that. */
export function useAsk(onOpen: (requestId: string) => void, memberId?: string): Action<[]> {
  const { requests } = useApp();
  const { id: circleId, myId } = useCircle();
  const waiting = useActiveRequests()
    .filter(({ fromId }) => fromId === myId)
    .find((ask) => (memberId ? owesAnswer(ask, memberId) : ask.kind === 'checkin_all'));

  return useAction(() => {
    if (waiting) onOpen(waiting.id);
    else onOpen(memberId ? requests.ask(circleId, memberId) : requests.askEveryone(circleId));
  });
}
