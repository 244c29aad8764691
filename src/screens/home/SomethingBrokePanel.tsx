import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { Pressable, View } from 'react-native';
import { Logo } from '../../components/artwork/Logo';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useIsStackedLayout } from '../../theme/layout';

/** Opens the search screen, whose own field takes the focus. */
export function SomethingBrokePanel() {
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  return (
    <Pressable
      role="button"
      aria-label="Something broke?"
      accessibilityHint="Finds the model, warranty and who to call"
      onPress={() => navigation.navigate('SomethingBroke')}
      className="gap-4 rounded-sheet bg-brand p-4 active:opacity-80"
    >
      <View className="flex-row items-center gap-3 px-0.5 pt-1">
        <View className="flex-1 gap-0.5">
          <Typography variant="title" color="on-brand">
            Something broke?
          </Typography>
          <Typography variant="caption" color="on-brand-secondary">
            Get the model, warranty and who to call.
          </Typography>
        </View>
        {!isStacked && <Logo size={38} />}
      </View>
      <View className="min-h-12 flex-row items-center gap-2.5 rounded-control bg-surface px-3.5 py-2">
        <Icon icon={Search} color="text-secondary" />
        <Typography color="text-secondary" className="flex-1">
          Try “dishwasher leaking”
        </Typography>
      </View>
    </Pressable>
  );
}
