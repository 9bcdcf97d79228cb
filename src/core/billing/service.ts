import type { Unsubscribe } from '../events';
import type { Instant } from '../time';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** As the store words it, in the user's currency. */
  price: string;
  trialDays: number;
}

export interface Entitlement {
  active: boolean;
  expiresAt: Instant | null;
}

/** A store. The app keeps only the last entitlement it heard of, so a slow one blocks nothing. */
export interface BillingService {
  readonly takesPayment: boolean;
  fetchPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<'purchased' | 'cancelled' | 'refused'>;
  /** Whether there was a subscription to restore. */
  restore(): Promise<boolean>;
  /** Ends the subscription, or takes the user to where the store does. */
  cancel(): Promise<void>;
  onEntitlement(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
