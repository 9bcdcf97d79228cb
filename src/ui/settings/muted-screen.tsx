import BellOff from 'lucide-react-native/icons/bell-off';
import { attempt, useApi, useApiQuery } from '@/ui/client';
import { Button, EmptyState, Row, Screen, Section } from '@/ui/design';

const REACH = { series: 'This series', title: 'Every meeting with this title' };

export function MutedScreen() {
  const api = useApi();
  const mutes = useApiQuery('listMutes').data;
  return (
    <Screen title="Muted meetings" back>
      {mutes?.length === 0 && (
        <EmptyState
          icon={BellOff}
          title="Nothing is muted"
          message="Open a meeting such as lunch or focus time and choose Mute to stop its reminders."
        />
      )}
      {!!mutes?.length && (
        <Section footer="Muted meetings get no reminder and stay out of Needs notes.">
          {mutes.map(({ id, label, by }) => (
            <Row
              key={id}
              label={label}
              detail={REACH[by]}
              trailing={
                <Button
                  variant="plain"
                  label="Unmute"
                  aria-label={`Unmute ${label}`}
                  onPress={() => attempt(() => api.unmute({ id }))}
                />
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
