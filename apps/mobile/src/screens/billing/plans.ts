import type { ProductId } from '@homeport/shared';
import type { Product } from '../../ports/billing';

export const PLANS: Record<ProductId, { title: string; period: string }> = {
  'homeport.monthly': { title: 'Monthly', period: 'month' },
  'homeport.yearly': { title: 'Yearly', period: 'year' },
};

export function describePrice({ id, price }: Product): string {
  return `${price} a ${PLANS[id].period}`;
}
