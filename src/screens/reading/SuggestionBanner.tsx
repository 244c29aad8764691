import clsx from 'clsx';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { RecordFormValues } from '../../domain/recordForm';
import { listPendingFieldNames } from '../../domain/suggestion';
import { formatCount } from '../../domain/text';
import { useIsStackedLayout } from '../../theme/layout';
import { useDraft } from '../capture/DraftContext';

/** Counts the highlighted fields, and confirms them all at once. */
export function SuggestionBanner() {
  const isStacked = useIsStackedLayout();
  const { suggestions, markFieldReviewed } = useDraft();
  const kind = useWatch<RecordFormValues, 'kind'>({ name: 'kind' });
  const fieldNames = listPendingFieldNames(suggestions, kind);
  const photoIds = new Set(suggestions.map(({ photoId }) => photoId));
  const source = photoIds.size === 1 ? 'your photo' : 'your photos';
  const message = `Check ${formatCount(fieldNames.length, 'detail')} from ${source}`;
  useAnnouncement(fieldNames.length > 0 ? message : undefined);
  if (fieldNames.length === 0) return null;

  return (
    <View
      className={clsx(
        'rounded-control bg-suggestion-subtle px-3.5',
        !isStacked && 'flex-row items-center gap-2',
      )}
    >
      <View className={clsx('flex-row items-center gap-2', isStacked ? 'pt-3' : 'flex-1 py-3')}>
        <Icon icon={Sparkles} color="suggestion" size={18} />
        <Typography variant="caption" color="suggestion" className="flex-1">
          {message}
        </Typography>
      </View>
      <Pressable
        role="button"
        aria-label="Confirm all"
        onPress={() => fieldNames.forEach(markFieldReviewed)}
        className="min-h-touch items-end justify-center active:opacity-60"
      >
        <Typography variant="label" color="suggestion">
          Confirm all
        </Typography>
      </Pressable>
    </View>
  );
}
