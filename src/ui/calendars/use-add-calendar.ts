import { useState } from 'react';
import * as v from 'valibot';
import { NewSourceInput } from '@/core/calendar/new-source';
import type { CalendarInfo, NewSource } from '@/core/calendar/port';
import { messageOf } from '@/core/errors';
import { useApi, useConnection } from '@/ui/client';
import { chooseCalendarFile } from './choose-calendar-file';

export type Way = 'link' | 'caldav' | 'system';

const BLANK = { link: '', server: '', username: '', password: '', me: '' };

type Fields = typeof BLANK;
/** By field, or `adding` for a calendar that could not be read. */
type Errors = Partial<Record<keyof Fields | 'adding', string>>;

const issueIn = (schema: v.GenericSchema, value: unknown) =>
  v.safeParse(schema, value).issues?.[0].message;

function sourceErrors(way: Way, fields: Fields): Errors {
  if (way === 'link') return { link: issueIn(NewSourceInput.entries.source, fields.link) };
  if (way === 'system') return {};
  return {
    server: fields.server.trim() ? undefined : 'Enter the server’s address.',
    username: fields.username.trim() ? undefined : 'Enter your user name.',
  };
}

function sourceOf(way: Way, { link, server, username, password }: Fields): NewSource {
  if (way !== 'caldav') return { source: way === 'link' ? link : 'system' };
  return {
    source: server.includes('://') ? server : `https://${server.trim()}`,
    username,
    password,
  };
}

export function useAddCalendar(onAdded: (added: CalendarInfo[]) => void) {
  const api = useApi();
  const connection = useConnection();
  const [way, setWay] = useState<Way>('link');
  const [fields, setFields] = useState(BLANK);
  const [errors, setErrors] = useState<Errors>({});
  const [busy, setBusy] = useState<'form' | 'file' | null>(null);
  const me = fields.me.trim() || undefined;

  function passes(found: Errors): boolean {
    const all = { ...found, me: issueIn(NewSourceInput.entries.me, me) };
    setErrors(all);
    return !busy && !Object.values(all).some(Boolean);
  }

  async function add(from: 'form' | 'file', source: () => Promise<NewSource>) {
    setBusy(from);
    try {
      const added = await api.addCalendar({ ...(await source()), me });
      setFields({ ...BLANK, me: fields.me });
      onAdded(added);
    } catch (error) {
      setErrors({ adding: messageOf(error) });
    }
    setBusy(null);
  }

  async function submit() {
    if (passes(sourceErrors(way, fields))) await add('form', async () => sourceOf(way, fields));
  }

  async function chooseFile() {
    const file = passes({}) && (await chooseCalendarFile());
    if (!file) return;
    const uri = URL.createObjectURL(file);
    await add('file', async () => ({ source: await connection.stage(uri), fileName: file.name }));
    URL.revokeObjectURL(uri);
  }

  return {
    way,
    setWay(next: Way) {
      setWay(next);
      setErrors({});
    },
    busy,
    failure: errors.adding,
    submit,
    chooseFile,
    /** The props that tie a text field to the form. */
    field: (name: keyof Fields) => ({
      value: fields[name],
      error: errors[name],
      onChangeText(text: string) {
        setFields((before) => ({ ...before, [name]: text }));
        setErrors((before) => ({ ...before, [name]: undefined }));
      },
      onSubmitEditing: submit,
      autoCapitalize: 'none' as const,
      autoCorrect: false,
    }),
  };
}
