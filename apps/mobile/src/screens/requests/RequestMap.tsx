import type { LatLon } from '@homeport/shared';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CircleMap } from '../../components/map/CircleMap';
import { MemberPins } from '../../components/map/MemberPins';
import { useApp } from '../../hooks/use-app';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { isActive, takesPart, type Request } from '../../requests/request';
import { KIND_GLYPHS } from './kind-glyphs';
import { SpotPin } from './SpotPin';

/** Those taking part and where they are headed. It closes in on them with each new ETA. */
export function RequestMap({ request }: { request: Request }): ReactNode {
  const { id: circleId, myId } = useCircle();
  const etas = useApp().requests.etasOf(circleId);
  const etaTs = useStore(etas, (byRequest) => byRequest[request.id]?.from.ts);
  const isLive = isActive(request, useNow());
  // Whoever is deciding whether to go wants to see how far it is.
  const driverId = request.state === 'open' ? myId : request.driverId;
  const people = useMembers().filter(({ id }) => isLive && takesPart({ ...request, driverId }, id));
  const ownerAt = usePosition(request.fromId);
  const driverAt = usePosition(driverId ?? request.fromId);
  const pinOf = (id: string): LatLon | undefined => (id === request.fromId ? ownerAt : driverAt);
  const pins = people.flatMap(({ id }) => pinOf(id) ?? []);
  const spot = isLive && request.kind === 'pickup' && ownerAt ? undefined : request.spot;

  const occasion = `${etaTs} ${pins.length}`;
  const [fit, setFit] = useState<{ occasion?: string; frame: LatLon[] }>({ frame: [] });
  if (fit.occasion !== occasion) setFit({ occasion, frame: spot ? [spot, ...pins] : pins });

  return (
    <CircleMap frame={fit.frame}>
      {spot && (
        <SpotPin
          spot={spot}
          glyph={request.kind === 'checked_in' ? KIND_GLYPHS.checked_in : undefined}
        />
      )}
      <MemberPins members={people} />
    </CircleMap>
  );
}
