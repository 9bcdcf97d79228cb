import FileUp from 'lucide-react-native/icons/file-up';
import { StyleSheet, View } from 'react-native';
import type { CalendarInfo } from '@/core/calendar/port';
import { Banner, Button, Segmented, space, Text, TextField } from '@/ui/design';
import { ProviderHelp } from './provider-help';
import { SecretsNotice } from './secrets-notice';
import { useAddCalendar } from './use-add-calendar';

const WAYS = [
  { value: 'link', label: 'Link or file' },
  { value: 'caldav', label: 'CalDAV' },
  { value: 'system', label: 'This computer' },
] as const;

export function AddCalendarForm({ onAdded }: { onAdded(added: CalendarInfo[]): void }) {
  const { way, setWay, field, busy, failure, submit, chooseFile } = useAddCalendar(onAdded);
  return (
    <View style={styles.form}>
      <Segmented label="Add from" hideLabel options={WAYS} value={way} onChange={setWay} />
      {way === 'link' && (
        <View>
          <TextField
            label="Link or path"
            placeholder="https://…/basic.ics"
            hint="A calendar’s link, or the path of an .ics file or folder. Its changes are followed."
            autoComplete="off"
            inputMode="url"
            {...field('link')}
          />
          <ProviderHelp />
        </View>
      )}
      {way === 'caldav' && (
        <>
          <TextField
            label="Server"
            hint="Such as caldav.icloud.com, caldav.fastmail.com or your Nextcloud."
            inputMode="url"
            {...field('server')}
          />
          <TextField label="User name" autoComplete="off" {...field('username')} />
          <TextField
            label="Password"
            hint="iCloud and Fastmail need an app password."
            secureTextEntry
            autoComplete="off"
            {...field('password')}
          />
        </>
      )}
      {way === 'system' && (
        <Text color="inkSoft">
          Adds the calendars of GNOME Calendar and Evolution on Linux, or of Calendar on a Mac. On
          Windows, use a link from Outlook.
        </Text>
      )}
      <TextField
        label="Your e-mail address (optional)"
        hint="Invitations that this address has declined get no reminder."
        inputMode="email"
        {...field('me')}
      />
      {!!failure && <Banner tone="danger" title="The calendar was not added" message={failure} />}
      <Button
        variant="primary"
        label={way === 'link' ? 'Add calendar' : 'Add calendars'}
        busy={busy === 'form'}
        onPress={submit}
      />
      {way === 'link' && (
        <View style={styles.upload}>
          <Button
            icon={FileUp}
            label="Choose an .ics file"
            busy={busy === 'file'}
            onPress={chooseFile}
          />
          <Text variant="detail" color="inkSoft">
            A chosen file is copied, and the copy does not follow the original. To keep up with
            changes, give its path or link above.
          </Text>
        </View>
      )}
      {way !== 'system' && <SecretsNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  upload: { gap: space.xs },
});
