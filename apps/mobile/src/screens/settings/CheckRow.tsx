import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/use-action';
import { MIN_HEIGHT } from '../../theme/tokens';

interface CheckRowProps {
  title: string;
  fine: string;
  problem: string;
  hasProblem: boolean;
  /** Missing for a problem that cannot be fixed from this phone. */
  fix?: { label: string; run(): unknown };
}

export function CheckRow({ title, fine, problem, hasProblem, fix }: CheckRowProps): ReactNode {
  const fixing = useAction(() => fix?.run());
  if (!hasProblem)
    return <Row leading={<Icon glyph={CircleCheck} tone="action" />} title={title} detail={fine} />;

  return (
    <Row
      glyph={TriangleAlert}
      tone="caution"
      title={title}
      detail={fixing.error ?? problem}
      trailing={
        fix && (
          <Button
            label={fix.label}
            variant="outline"
            isBusy={fixing.isBusy}
            onPress={fixing.run}
            style={styles.fix}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ fix: { minWidth: MIN_HEIGHT.row } });
