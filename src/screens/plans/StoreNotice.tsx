import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps } from 'react';
import { InlineAlert } from '../../components/InlineAlert';
import { useAnnouncement } from '../../components/useAnnouncement';

const NOTICES = {
  pending: {
    tone: 'info',
    icon: Clock,
    title: 'Waiting for approval',
    message: 'Your plan starts by itself once the purchase is approved.',
  },
  cancelled: {
    tone: 'neutral',
    icon: Info,
    title: 'Purchase cancelled',
    message: 'You weren’t charged.',
  },
  refused: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method in the store, then try again.',
  },
  purchaseFailed: {
    tone: 'danger',
    title: 'Couldn’t reach the store',
    message: 'Check your connection, then try again.',
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: Info,
    title: 'Nothing to restore',
    message: 'This store account has no current plan.',
  },
  restoreFailed: {
    tone: 'danger',
    title: 'Couldn’t restore purchases',
    message: 'Go online and sign in to the store, then try again.',
  },
} satisfies Record<string, ComponentProps<typeof InlineAlert>>;

export type StoreNoticeType = keyof typeof NOTICES;

/** Returns the notice for the state of `useRestorePurchases`. */
export function getRestoreNoticeType(restore: {
  isError: boolean;
  data: boolean | undefined;
}): StoreNoticeType | null {
  if (restore.isError) return 'restoreFailed';
  return restore.data === false ? 'nothingToRestore' : null;
}

/** Explains a purchase or a restore that gave no plan. */
export function StoreNotice({ type }: { type: StoreNoticeType }) {
  const notice = NOTICES[type];
  // `InlineAlert` announces only the danger tone.
  useAnnouncement(notice.tone === 'danger' ? undefined : `${notice.title}. ${notice.message}`);
  return <InlineAlert {...notice} />;
}
