import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, space, Text } from '@/ui/design';

const STEPS = {
  Google:
    'In Google Calendar on the web, open Settings, choose your calendar on the left, and under “Integrate calendar” copy the “Secret address in iCal format”.',
  Outlook:
    'In Outlook on the web, open Settings › Calendar › Shared calendars. Under “Publish a calendar” choose “Can view all details”, publish, and copy the ICS link.',
  iCloud:
    'Choose CalDAV above, with the server https://caldav.icloud.com, your Apple Account, and an app-specific password from account.apple.com. Or share the calendar as public and paste its link.',
};

type Provider = keyof typeof STEPS;

export function ProviderHelp() {
  const [shown, setShown] = useState<Provider | null>(null);
  return (
    <View>
      <View style={styles.choices}>
        <Text variant="detail" color="inkSoft">
          Where to find it:
        </Text>
        {(Object.keys(STEPS) as Provider[]).map((provider) => (
          <Chip
            key={provider}
            label={provider}
            selected={provider === shown}
            onPress={() => setShown(provider === shown ? null : provider)}
          />
        ))}
      </View>
      <View aria-live="polite">{shown && <Text variant="detail">{STEPS[shown]}</Text>}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
