import * as v from 'valibot';

const Text = v.pipe(v.string(), v.maxLength(4000));

export const NewSourceInput = v.object({
  source: v.pipe(Text, v.trim(), v.nonEmpty('Enter a file, a folder or an address.')),
  fileName: v.optional(Text),
  me: v.optional(v.pipe(Text, v.trim(), v.includes('@', 'Enter your e-mail address.'))),
  username: v.optional(Text),
  password: v.optional(Text),
});
