import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

/** The default of 2 takes five layout passes to fill a screen. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };
/** The lists are re-sorted, and must not scroll along with a row that moves. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

/** A `FlashList` with the app's defaults. Rows are recycled, so they must hold no item state. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      overrideProps={OVERRIDE_PROPS}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      {...props}
    />
  );
}
