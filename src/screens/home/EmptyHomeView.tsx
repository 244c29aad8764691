import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { View } from 'react-native';
import { PaperworkIllustration } from '../../components/artwork/PaperworkIllustration';
import { Button } from '../../components/Button';
import { EmptyListView } from '../../components/EmptyListView';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { useIsStackedLayout } from '../../theme/layout';

export function EmptyHomeView() {
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const isStacked = useIsStackedLayout();
  return (
    <EmptyListView
      illustration={!isStacked && <PaperworkIllustration />}
      title={canEdit ? 'Start with one label' : 'Nothing saved yet'}
      message={
        canEdit
          ? 'The dishwasher’s is usually on the edge of its door. One photo is enough.'
          : 'Choose a plan to add your first record.'
      }
    >
      <View className="items-center">
        {canEdit && (
          <Button
            label="Add your first record"
            icon={Camera}
            size="small"
            onPress={() => navigation.navigate('Draft', { origin: { type: 'capture' } })}
          />
        )}
        <Button
          label="Restore from an export"
          variant={canEdit ? 'text' : 'secondary'}
          size="small"
          onPress={() => navigation.navigate('Restore')}
        />
      </View>
    </EmptyListView>
  );
}
