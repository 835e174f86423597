import { TIER_LIMITS } from '@homeport/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Inset } from '../../components/Inset';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { formatCount } from '../../words/format';
import { useAppStore } from './use-app-store';

const FREE_HISTORY = formatCount(TIER_LIMITS.free.historyDays, 'day');

export function SmallPrint({ onPrivacy }: { onPrivacy(): void }): ReactNode {
  const { otherApps } = useApp().ports;
  const { label, termsUrl } = useAppStore();
  const openTerms = useAction(() => otherApps.open(termsUrl));
  return (
    <Inset>
      <Text variant="detail" tone="secondary">
        A subscription renews until its payer cancels it in {label}. When it ends, history goes back
        to {FREE_HISTORY}. Members, places and photos stay.
      </Text>
      <ErrorText message={openTerms.error} />
      <View style={styles.links}>
        <Button label="Terms of use" variant="quiet" style={styles.link} onPress={openTerms.run} />
        <Button label="Privacy" variant="quiet" style={styles.link} onPress={onPrivacy} />
      </View>
    </Inset>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row' }, link: { flex: 1 } });
