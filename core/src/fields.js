import * as z from 'zod/mini';
import { MAX_NAME_LENGTH } from './limits.js';
import { fitsLength, tidyText } from './text.js';

// Parts of form schemas. Each takes the text of a field; an issue's message is an error code.

/** A field read by a parser that gives `{ value }` or `{ error }`. */
export const typedField = (parse) =>
  z.pipe(
    z.string(),
    z.transform((input, context) => {
      const { value, error } = parse(input);
      if (error) context.issues.push({ code: 'custom', message: error, input });
      return value;
    }),
  );

/** Lets a field be left empty, which gives null. */
export const orBlank = (parse) => (typed) =>
  tidyText(typed) === '' ? { value: null } : parse(typed);

export const textUpTo = (most, tooLongError) => (typed) => {
  const value = tidyText(typed);
  return fitsLength(value, most) ? { value } : { error: tooLongError };
};

export const parseName = (typed) =>
  tidyText(typed) === ''
    ? { error: 'name_empty' }
    : textUpTo(MAX_NAME_LENGTH, 'name_too_long')(typed);
