import Hourglass from 'lucide-react-native/icons/hourglass';
import { DAY } from '@/core/time';
import { openPaywall, useApiQuery, useNow } from '@/ui/client';
import { Banner, formatDayAndTime } from '@/ui/design';

const WARN_FOR = 2 * DAY;

export function TrialNotice() {
  const now = useNow();
  const access = useApiQuery('getAccess').data;
  if (!access || access.entitlementActive || access.trialEndAt - now > WARN_FOR) return null;
  return (
    <Banner
      icon={Hourglass}
      title={access.canWrite ? 'Your free trial ends soon' : 'Your free trial has ended'}
      message={
        access.canWrite
          ? formatDayAndTime(access.trialEndAt, now)
          : 'You can still read and search everything.'
      }
      action={{ label: 'See plans', onPress: openPaywall }}
    />
  );
}
