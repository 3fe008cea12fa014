import { formatCount } from '@/engine/format';
import type { Offer } from '@/services/billing';

export function describeTrial(offer: Offer): string {
  return `${formatCount(offer.trialDays, 'day')} free`;
}

export function describePrice(offer: Offer): string {
  const price = `${offer.localizedPrice} a ${offer.period}`;
  return offer.trialDays > 0 ? `${describeTrial(offer)}, then ${price}` : price;
}
