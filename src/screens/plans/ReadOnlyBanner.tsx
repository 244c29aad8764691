import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { View } from 'react-native';
import { InlineAlert } from '../../components/InlineAlert';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { READ_ONLY_SUMMARIES } from '../../domain/planLabels';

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
        {...READ_ONLY_SUMMARIES[readOnlyReason]}
        action={{ label: 'See plans', onPress: () => navigation.navigate('Plans') }}
      />
    </View>
  );
}
