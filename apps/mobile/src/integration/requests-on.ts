import { stateAt } from '../requests/request';

/** A request as one phone sees it now. */
export function requestOn(phone, id) {
  const { requests } = phone.app.requests.storeOf(phone.circle.id).getState();
  const request = requests.find((known) => known.id === id);
  return request && { ...request, state: stateAt(request, phone.app.clock.now()) };
}
