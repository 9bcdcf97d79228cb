import * as v from 'valibot';
import { MAX_TITLE_LENGTH } from '../calendar/detection';
import { InstantInput } from '../input';

export const Title = v.pipe(
  v.string('Enter a title.'),
  v.transform((title) => title.replace(/\s*[\r\n]\s*/g, ' ').trim()),
  v.nonEmpty('Enter a title.'),
  v.maxLength(MAX_TITLE_LENGTH, `A title can be at most ${MAX_TITLE_LENGTH} characters long.`),
);

/** The rules of the Add meeting form, and of the API behind it. */
export const ManualMeeting = v.pipe(
  v.object({ title: Title, startAt: InstantInput, endAt: InstantInput }),
  v.forward(
    v.partialCheck(
      [['startAt'], ['endAt']],
      ({ startAt, endAt }) => endAt > startAt,
      'The end must be after the start.',
    ),
    ['endAt'],
  ),
);
