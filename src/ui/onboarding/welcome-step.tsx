import { useApiQuery, useNow } from '@/ui/client';
import { Button, formatDay, Text } from '@/ui/design';
import { PadList } from '@/ui/design/pad-list';
import { StepPage } from './step';

const STEPS = [
  { title: 'A meeting ends', text: 'Your calendar says when.' },
  { title: 'A reminder comes', text: 'One tap puts the cursor in that meeting’s note.' },
  { title: 'You write three lines', text: 'Notes and to-dos stay with the meeting.' },
];

export function WelcomeStep({ onNext }: { onNext(): void }) {
  const now = useNow();
  const access = useApiQuery('getAccess').data;
  const isInTrial = access?.canWrite && !access.entitlementActive;
  return (
    <StepPage
      title="Note it while it’s fresh"
      lead="Meeting Notes keeps everything on your own devices. There is no account and no tracking."
      actions={
        <>
          <Button variant="primary" label="Get started" onPress={onNext} />
          {isInTrial && (
            <Text variant="detail" color="inkSoft" style={{ textAlign: 'center' }}>
              {`Your free trial has started. Full access until ${formatDay(access.trialEndAt, now)}.`}
            </Text>
          )}
        </>
      }
    >
      <PadList numbered items={STEPS} />
    </StepPage>
  );
}
