import type { Access } from '@/core/billing/access';
import { attempt, openPaywall, useApi, useApiQuery, useNow } from '@/ui/client';
import { confirm, formatDay, Row, Section, showDone, showError } from '@/ui/design';
import { NOTHING_TO_RESTORE } from '@/ui/paywall/paywall-screen';

function describe(access: Access, now: number): { label: string; detail?: string } {
  const { entitlementActive, entitlementExpiresAt, canWrite, trialEndAt } = access;
  const until = (at: number | null) => (at ? `Last day: ${formatDay(at, now)}` : undefined);
  if (entitlementActive) return { label: 'Subscribed', detail: until(entitlementExpiresAt) };
  if (canWrite) return { label: 'Free trial', detail: until(trialEndAt) };
  return { label: 'Trial ended', detail: 'Reading and searching stay free' };
}

export function SubscriptionSection() {
  const api = useApi();
  const now = useNow();
  const access = useApiQuery('getAccess').data;
  if (!access) return null;

  async function restore() {
    if (await api.restoreSubscription()) showDone('Subscription restored');
    else showError(NOTHING_TO_RESTORE);
  }

  async function manage() {
    const isSure = await confirm({
      title: 'End your subscription?',
      message: 'Once the trial is over you can read and search, but not write.',
      confirmLabel: 'End subscription',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (isSure) await api.cancelSubscription();
  }

  return (
    <Section title="Subscription">
      <Row {...describe(access, now)} />
      <Row
        tone="action"
        label="Manage subscription"
        onPress={access.entitlementActive ? () => attempt(manage) : openPaywall}
      />
      <Row tone="action" label="Restore subscription" onPress={() => attempt(restore)} />
    </Section>
  );
}
