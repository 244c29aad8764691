import { addDays } from 'date-fns/addDays';
import { distance } from 'fastest-levenshtein';
import { selectBestCandidate, type Candidate } from '../Candidate';
import type { CaptionedDate } from '../captionedDates';

const UNRELATED_CAPTION =
  /DUE|EXP(?!RESS)|VALID|UNTIL|THROUGH|BEFORE|RETURN|NEXT|ENDS|BY$|WARRANTY|GUARANTEE|MF[GD]|MANUFACT/;
/** In order of precedence. */
const EVENT_CAPTIONS = [/SERVICE|PURCHASE|COMPLETED|INSTALL/, /DATE|DATUM|FECHA|ISSUED/];
const LEGIBLE_CONFIDENCE = 0.9;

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
  if (!date || date.confidence >= LEGIBLE_CONFIDENCE) return date;

  // An uncaptioned date that differs by one digit is another copy, and one of the two is misread.
  const copies = eventDates.filter(
    ({ value, caption }) => caption === '' && distance(value, date.value) <= 1,
  );
  return selectBestCandidate([date, ...copies]);
}
