import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { View } from 'react-native';
import { InlineAlert } from '../../components/InlineAlert';
import { useEntitlement } from '../../contexts/EntitlementContext';
import type { ReadOnlyReason } from '../../domain/entitlement';

const BANNER_TEXTS: Record<ReadOnlyReason, { title: string; message: string }> = {
  neverStarted: { title: 'No plan yet', message: 'Start one to add records.' },
  ended: { title: 'Your plan has ended', message: 'Your records are all here.' },
  unverified: { title: 'Couldn’t verify your plan', message: 'Go online to edit again.' },
};

/** Says why editing is off, and links to Plans. Absent when editing is allowed. */
export function ReadOnlyBanner({ className }: { className?: string }) {
  const navigation = useNavigation();
  const { readOnlyReason } = useEntitlement();
  if (readOnlyReason === null) return null;
  return (
    <View className={className}>
      <InlineAlert
        tone="info"
        icon={Eye}
        {...BANNER_TEXTS[readOnlyReason]}
        action={{ label: 'See plans', onPress: () => navigation.navigate('Plans') }}
      />
    </View>
  );
}
