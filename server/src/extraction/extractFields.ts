import type { TextLine } from '../recognition/TextRecognizer';
import type { Candidates } from './Candidate';
import { listCaptionedDates } from './captionedDates';
import { extractLabelFields } from './label/extractLabelFields';
import { groupRows } from './layout';
import { extractPaintFields } from './paint/extractPaintFields';
import { extractReceiptFields } from './receipt/extractReceiptFields';

interface ExtractionContext {
  /** The client's language tag, which may be malformed. */
  locale: string;
  now: Date;
}

/** The first extractor that recognizes its kind of document supplies all the candidates. */
export function extractFields(
  unorderedLines: TextLine[],
  { locale, now }: ExtractionContext,
): Candidates {
  const rows = groupRows(unorderedLines);
  const lines = rows.flatMap(row => row.lines);
  const dates = listCaptionedDates(rows, locale);
  return (
    extractReceiptFields(rows, dates, now) ??
    extractPaintFields(lines) ??
    extractLabelFields(lines, dates) ??
    {}
  );
}
