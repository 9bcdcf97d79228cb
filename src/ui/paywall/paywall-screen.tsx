import { useState } from 'react';
import { useAction, useApi, useApiQuery, useNow } from '@/ui/client';
import { Banner, Button, formatDayAndTime, goBack, Screen, showDone, Text } from '@/ui/design';
import { PadList } from '@/ui/design/pad-list';
import { PlanChoice } from './plan-choice';

const BENEFITS = [
  { title: 'Notes and to-dos', text: 'Keep writing in every meeting.' },
  { title: 'Yours alone', text: 'No account, no tracking, and nothing on our servers.' },
  { title: 'Never locked in', text: 'Reading and searching stay free.' },
];

const NOT_PURCHASED = {
  cancelled: 'The purchase was cancelled. Nothing was charged.',
  refused: 'The purchase was refused. Nothing was charged.',
};
export const NOTHING_TO_RESTORE = 'No subscription to restore';

export function PaywallScreen() {
  const api = useApi();
  const now = useNow();
  const access = useApiQuery('getAccess').data;
  const offer = useApiQuery('listPlans', undefined, { topics: [] });
  const [chosenId, setChosenId] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const planId = chosenId ?? offer.data?.plans.at(-1)?.id;

  function succeed(message: string) {
    showDone(message);
    goBack();
  }
  const subscribe = useAction(async (planId: string) => {
    const outcome = await api.subscribe({ planId });
    if (outcome === 'purchased') succeed('Subscribed');
    else setProblem(NOT_PURCHASED[outcome]);
  });
  const restore = useAction(async () => {
    if (await api.restoreSubscription()) succeed('Subscription restored');
    else setProblem(NOTHING_TO_RESTORE);
  });

  if (!access) return <Screen back>{null}</Screen>;
  if (access.entitlementActive) {
    return (
      <Screen back padded>
        <Text variant="title">You are subscribed</Text>
        <PadList items={BENEFITS} />
      </Screen>
    );
  }
  return (
    <Screen back padded>
      <Text variant="title">Keep capturing</Text>
      <Text color="inkSoft">
        {access.canWrite
          ? `Your free trial runs until ${formatDayAndTime(access.trialEndAt, now)}.`
          : 'Your free trial has ended. Everything that you wrote is still here.'}
      </Text>
      <PadList items={BENEFITS} />
      {offer.error && (
        <Banner
          tone="danger"
          message={offer.error.message}
          action={{ label: 'Try again', onPress: offer.refetch }}
        />
      )}
      <PlanChoice plans={offer.data?.plans ?? []} chosenId={planId} onChoose={setChosenId} />
      {offer.data?.takesPayment === false && (
        <Text variant="detail" color="inkSoft">
          This build takes no payment. The prices are examples, and Subscribe unlocks writing on
          this device for free.
        </Text>
      )}
      {!!problem && <Banner tone="danger" message={problem} />}
      <Button
        variant="primary"
        label="Subscribe"
        disabled={!planId}
        busy={subscribe.busy}
        onPress={() => planId && subscribe.run(planId)}
      />
      <Button variant="plain" label="Restore" busy={restore.busy} onPress={restore.run} />
    </Screen>
  );
}
