import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row, type RowProps } from '../../components/Row';
import { useAction } from '../../hooks/use-action';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useApp } from '../../hooks/use-app';
import { usePalette } from '../../theme/palette-context';
import { useAppStore } from './use-app-store';

/** A row that shows its own progress, and its failure in place of its detail. */
function WorkingRow({ work, detail, ...row }: RowProps & { work(): unknown }): ReactNode {
  const { run, isBusy, error } = useAction(work);
  const color = usePalette().action;
  useAnnouncement(error);
  return (
    <Row
      {...row}
      tone={error ? 'caution' : undefined}
      detail={error ?? detail}
      trailing={isBusy ? <ActivityIndicator color={color} /> : undefined}
      onPress={run}
    />
  );
}

export function RestoreRow({ onRestore }: { onRestore(): Promise<boolean> }): ReactNode {
  const [isRestored, setRestored] = useState(false);
  return (
    <WorkingRow
      glyph={RotateCcw}
      title="Restore purchase"
      detail={isRestored ? 'Restored.' : 'If you have already paid'}
      work={async () => setRestored(await onRestore())}
    />
  );
}

export function ManageRow(): ReactNode {
  const { otherApps } = useApp().ports;
  const { label, manageUrl } = useAppStore();
  return (
    <WorkingRow
      glyph={ExternalLink}
      title="Manage"
      detail={`Change or cancel in ${label}`}
      work={() => otherApps.open(manageUrl)}
    />
  );
}
