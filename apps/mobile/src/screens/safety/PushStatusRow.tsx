import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/use-app';
import { CheckRow } from '../settings/CheckRow';

export function PushStatusRow(): ReactNode {
  const { status } = useStore(useApp().safety.pushes.store);
  if (status === 'unknown') return null;

  return (
    <CheckRow
      title="Push alerts"
      fine="Set up on this server"
      problem={
        status === 'noGateway'
          ? 'This server has no push service, so iPhones in your circle can miss an alert until they open Homeport. Tell whoever runs it.'
          : "This phone can't reach Apple's push service, so it can miss an alert while asleep."
      }
      hasProblem={status !== 'working'}
    />
  );
}
