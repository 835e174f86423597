import type { ReactNode } from 'react';
import { useApp } from '../../hooks/use-app';
import { SendSpotScreen, type SendingProps } from './SendSpotScreen';

export function PickMeUpScreen(props: SendingProps): ReactNode {
  return (
    <SendSpotScreen
      {...props}
      title="Pick me up"
      consequence="Your circle will be asked to come and get you. They see you live until someone arrives."
      confirmLabel="Ask for a pickup"
      send={useApp().requests.askForPickup}
    />
  );
}
