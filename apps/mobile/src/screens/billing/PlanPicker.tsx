import type { ProductId } from '@homeport/shared';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Product } from '../../ports/billing';
import { usePalette } from '../../theme/palette-context';
import { MAX_TEXT_SCALE, RADIUS, SPACE } from '../../theme/tokens';
import { describePrice, PLANS } from './plans';

interface PlanPickerProps {
  products: Product[];
  value: ProductId;
  onChange(productId: ProductId): void;
}

export function PlanPicker({ products, value, onChange }: PlanPickerProps): ReactNode {
  const { action, divider, panel, panelPressed } = usePalette();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {products.map((product) => {
        const isChosen = product.id === value;
        return (
          <Pressable
            key={product.id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(product.id)}
            style={({ pressed }) => [
              styles.plan,
              { borderColor: isChosen ? action : divider },
              { backgroundColor: pressed ? panelPressed : panel },
            ]}
          >
            <View style={styles.head}>
              <Text variant="detail" tone="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}>
                {PLANS[product.id].title}
              </Text>
              <Icon
                glyph={isChosen ? CircleCheck : Circle}
                size="medium"
                tone={isChosen ? 'action' : 'secondary'}
              />
            </View>
            <Text variant="strong" maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}>
              {describePrice(product)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', gap: SPACE.sm },
  plan: {
    flex: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
