import * as v from 'valibot';

export const MAX_TODO_LENGTH = 500;

export const TodoText = v.pipe(
  v.string('Enter the to-do.'),
  v.trim(),
  v.nonEmpty('Enter the to-do.'),
  v.maxLength(MAX_TODO_LENGTH, `A to-do can be at most ${MAX_TODO_LENGTH} characters long.`),
);

export const Owner = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter a name.'),
  v.maxLength(200, 'A name can be at most 200 characters long.'),
);
