import { Typography } from '../../components/Typography';
import type { MatchExcerpt } from '../../domain/search/matchExcerpt';
import type { SearchField } from '../../domain/search/searchableRecord';

const FIELD_LABELS: Record<SearchField, string> = {
  title: 'Title',
  brand: 'Brand',
  model: 'Model',
  serial: 'Serial',
  colorName: 'Color',
  colorCode: 'Color code',
  sheen: 'Sheen',
  notes: 'Notes',
  tagNames: 'Tags',
  contractorName: 'Contractor',
  roomName: 'Room',
};

function formatLocation({ field, isInLinkedRepair }: MatchExcerpt): string {
  if (!isInLinkedRepair) return FIELD_LABELS[field];
  return field === 'title' ? 'Repair' : `Repair ${FIELD_LABELS[field].toLowerCase()}`;
}

/** Returns the text of `ExcerptText`, for an accessibility label. */
export function formatExcerpt(excerpt: MatchExcerpt): string {
  return `${formatLocation(excerpt)}: ${excerpt.segments.map(segment => segment.text).join('')}`;
}

/** Says where a record matched, with the matching words in bold. */
export function ExcerptText({ excerpt }: { excerpt: MatchExcerpt }) {
  return (
    <Typography variant="caption" color="text-secondary" numberOfLines={3}>
      {formatLocation(excerpt)}: “
      {excerpt.segments.map(({ text, isHit }, index) =>
        isHit ? (
          <Typography key={index} variant="label">
            {text}
          </Typography>
        ) : (
          text
        ),
      )}
      ”
    </Typography>
  );
}
