import { createContext, useContext } from 'react';
import type { Homeport } from '../create-app';
import type { Views } from '../ports/views';

interface HandedIn {
  app: Homeport;
  views: Views;
}

export const AppContext = createContext<HandedIn | undefined>(undefined);

function useHandedIn(): HandedIn {
  const handedIn = useContext(AppContext);
  if (!handedIn) throw new Error('This component has to be inside <App>');
  return handedIn;
}

export function useApp(): Homeport {
  return useHandedIn().app;
}

export function useViews(): Views {
  return useHandedIn().views;
}
