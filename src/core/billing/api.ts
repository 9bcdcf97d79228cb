import * as v from 'valibot';
import { call, Id } from '../input';
import type { Store } from '../store';
import { readAccess } from './access';
import type { BillingService } from './service';

export const billingApi = (store: Store, billing: BillingService) => ({
  getAccess: async () => readAccess(store),
  listPlans: async () => ({
    plans: await billing.fetchPlans(),
    takesPayment: billing.takesPayment,
  }),
  subscribe: call(v.object({ planId: Id }), ({ planId }) => billing.purchase(planId)),
  restoreSubscription: () => billing.restore(),
  cancelSubscription: () => billing.cancel(),
});
