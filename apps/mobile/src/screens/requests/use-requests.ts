import { useStore } from 'zustand';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { isActive, travellerOf, type Request } from '../../requests/request';
import { requestIdOf } from '../../requests/request-log';
import { requestStatus, type Delivery, type RequestStatus } from '../../requests/request-status';

export function useRequest(requestId: string): Request | undefined {
  const store = useApp().requests.storeOf(useCircle().id);
  return useStore(store, ({ requests }) => requests.find(({ id }) => id === requestId));
}

export function useActiveRequests(): Request[] {
  const { requests } = useStore(useApp().requests.storeOf(useCircle().id));
  const now = useNow();
  return requests.filter((request) => isActive(request, now));
}

export function useDelivery(requestId: string | undefined): Delivery {
  const { requests, link } = useApp();
  const isPending = useStore(requests.storeOf(useCircle().id), ({ pending }) =>
    pending.some((step) => requestIdOf(step) === requestId),
  );
  const isOffline = useStore(link.store, ({ status }) => status === 'offline');
  if (!isPending) return 'sent';
  return isOffline ? 'offline' : 'sending';
}

export function useRequestStatus(request: Request): RequestStatus {
  const etas = useApp().requests.etasOf(useCircle().id);
  return requestStatus({
    request,
    delivery: useDelivery(request.id),
    eta: useStore(etas, (byRequest) => byRequest[request.id]),
    seenTs: usePosition(travellerOf(request) ?? request.fromId)?.ts,
    now: useNow(),
  });
}
