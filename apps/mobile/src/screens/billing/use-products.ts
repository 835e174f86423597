import { useEffect, useEffectEvent, useState } from 'react';
import { useAction, type Action } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import type { Product } from '../../ports/billing';

/** What the store has on sale. `products` is undefined until it has answered. */
export function useProducts(): { products: Product[] | undefined; load: Action<[]> } {
  const { subscriptions } = useApp();
  const [products, setProducts] = useState<Product[]>();
  const load = useAction(async () => setProducts(await subscriptions.products()));
  const loadAtFirst = useEffectEvent(load.run);
  useEffect(() => void loadAtFirst(), []);
  return { products, load };
}
