import { useStore } from 'zustand';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { isActive, travellerOf, type Request } from '../../requests/request';
import { requestIdOf } from '../../requests/request-log';
import { requestStatus, type RequestStatus } from '../../requests/request-status';

export function useRequest(requestId: string): Request | undefined {
  const store = useApp().requests.storeOf(useCircle().id);
  return useStore(store, ({ requests }) => requests.find(({ id }) => id === requestId));
}

export function useActiveRequests(): Request[] {
  const { requests } = useStore(useApp().requests.storeOf(useCircle().id));
  const now = useNow();
  return requests.filter((request) => isActive(request, now));
}

/** Whether the circle has yet to hear of this phone's latest step in the request. */
export function useIsUnsent(requestId: string | undefined): boolean {
  const store = useApp().requests.storeOf(useCircle().id);
  return useStore(store, ({ pending }) => pending.some((step) => requestIdOf(step) === requestId));
}

export function useRequestStatus(request: Request): RequestStatus {
  const etas = useApp().requests.etasOf(useCircle().id);
  return requestStatus({
    request,
    isUnsent: useIsUnsent(request.id),
    eta: useStore(etas, (byRequest) => byRequest[request.id]),
    seenTs: usePosition(travellerOf(request) ?? request.fromId)?.ts,
    now: useNow(),
  });
}
