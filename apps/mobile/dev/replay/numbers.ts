import { END_OF_TIME } from '@homeport/shared';
import { z } from 'zod';

/** A number as it is written in a file or an option. */
export function written(name: string, min: number, max: number): z.ZodType<number, string> {
  const error = `${name} must be a number from ${min} to ${max}.`;
  return z
    .string(error)
    .trim()
    .min(1, error)
    .transform(Number)
    .pipe(z.number(error).min(min, error).max(max, error));
}

export const Latitude = written('The latitude', -90, 90);
export const Longitude = written('The longitude', -180, 180);
export const Time = written('The time, in milliseconds since 1970,', 0, END_OF_TIME);
