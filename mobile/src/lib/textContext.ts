import type { TFunction } from 'i18next';

import type { TimeFormatter } from './timeFormatter';

/** What a function needs to write a text with times in it. */
export interface TextContext {
  t: TFunction;
  /** For the time zone of one building. */
  formatter: TimeFormatter;
  now: Date;
}
