import type { ReactNode } from 'react';
import { useApp } from '../../hooks/use-app';
import { SendSpotScreen, type SendingProps } from './SendSpotScreen';

export function CheckInScreen(props: SendingProps): ReactNode {
  return (
    <SendSpotScreen
      {...props}
      title="Check in"
      consequence="Your circle will see that you checked in, and where."
      confirmLabel="Check in here"
      send={useApp().requests.checkIn}
    />
  );
}
