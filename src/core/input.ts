import * as v from 'valibot';
import { AppError, explainFullDisk } from './errors';

const EARLIEST = Date.UTC(1900, 0);
const LATEST = Date.UTC(2200, 0);
const OUT_OF_RANGE = 'Dates must lie between 1900 and 2200.';

export const Id = v.pipe(v.string(), v.nonEmpty('An id is needed.'), v.maxLength(200));

export const InstantInput = v.pipe(
  v.number('Enter a date and time.'),
  v.integer(),
  v.minValue(EARLIEST, OUT_OF_RANGE),
  v.maxValue(LATEST, OUT_OF_RANGE),
);

const isRealDate = (text: string) => new Date(`${text}T00:00Z`).toJSON()?.slice(0, 10) === text;

export const PlainDateInput = v.pipe(
  v.string(),
  v.check(isRealDate, ({ input }) => `"${input}" is not a date of the form YYYY-MM-DD.`),
);

export const PageSize = v.optional(
  v.pipe(
    v.number(),
    v.integer('The limit must be a whole number.'),
    v.minValue(1, 'The limit must be at least 1.'),
    v.maxValue(1000, 'A page holds at most 1,000.'),
  ),
  50,
);

/** One page of a long list. Pass `next` as `after` to get the following one. */
export interface Page<Item, Cursor> {
  items: Item[];
  next: Cursor | null;
}

export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (success) return output;
  const [issue] = issues;
  // Our own messages name their field; valibot's start with "Invalid" and do not.
  const path = issue.message.startsWith('Invalid') && v.getDotPath(issue);
  throw new AppError('invalid', path ? `${path}: ${issue.message}` : issue.message);
}

/** An API call: checks its input, and always answers with a promise. */
export function call<Schema extends v.GenericSchema, Result>(
  schema: Schema,
  run: (input: v.InferOutput<Schema>) => Result,
) {
  return async (input: v.InferInput<Schema>): Promise<Awaited<Result>> => {
    try {
      return await run(parseInput(schema, input));
    } catch (error) {
      throw explainFullDisk(error);
    }
  };
}
