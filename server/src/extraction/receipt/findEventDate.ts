import { addDays } from 'date-fns/addDays';
import type { Candidate } from '../Candidate';
import type { CaptionedDate } from '../captionedDates';

const UNRELATED_CAPTION =
  /DUE|EXP(?!RESS)|VALID|UNTIL|THROUGH|BEFORE|RETURN|NEXT|ENDS|BY$|WARRANTY|GUARANTEE|MF[GD]|MANUFACT/;
/** In order of precedence. */
const EVENT_CAPTIONS = [/SERVICE|PURCHASE|COMPLETED|INSTALL/, /DATE|DATUM|FECHA|ISSUED/];

/** The purchase or service date. A date in a future year is a misreading or a deadline. */
export function findEventDate(dates: CaptionedDate[], now: Date): Candidate | undefined {
  // The client's time zone can be a day ahead.
  const maxYear = addDays(now, 1).getFullYear();
  const eventDates = dates.filter(
    ({ value, caption }) => parseInt(value, 10) <= maxYear && !UNRELATED_CAPTION.test(caption),
  );
  const [captionedDate] = EVENT_CAPTIONS.flatMap(pattern =>
    eventDates.filter(({ caption }) => pattern.test(caption)),
  );
  const date = captionedDate ?? eventDates[0];
  return date && { value: date.value, confidence: date.confidence * (captionedDate ? 1 : 0.9) };
}
