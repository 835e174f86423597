import type { ProductId } from '@homeport/shared';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/use-action';
import { PlanPicker } from './PlanPicker';
import { useProducts } from './use-products';

/** The store's prices and the button that pays, or why there are none. */
export function Offer({ onBuy }: { onBuy(productId: ProductId): unknown }): ReactNode {
  const { products, load } = useProducts();
  const [chosenId, setChosenId] = useState<ProductId>();
  const buy = useAction(onBuy);

  if (load.error) {
    return (
      <>
        <ErrorText message={load.error} />
        <Button label="Try again" variant="outline" onPress={load.run} />
      </>
    );
  }
  if (!products)
    return <Button label="Getting prices" variant="outline" isBusy onPress={load.run} />;

  const productId = chosenId ?? products[0]?.id;
  if (!productId) {
    return (
      <Text tone="secondary" isCentred>
        Subscriptions are unavailable. Everything that is free keeps working.
      </Text>
    );
  }

  return (
    <>
      <PlanPicker products={products} value={productId} onChange={setChosenId} />
      <ErrorText message={buy.error} />
      <Button label="Subscribe" isBusy={buy.isBusy} onPress={() => buy.run(productId)} />
    </>
  );
}
