import type { ListRenderItemInfo } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyListView } from '../../components/EmptyListView';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { NavigationBar } from '../../components/NavigationBar';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenFooter } from '../../components/Screen';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { VirtualList } from '../../components/VirtualList';
import { useCanEdit } from '../../contexts/EntitlementContext';
import type { CategoryType, CategoryUsage } from '../../domain/category';
import { formatCount } from '../../domain/text';
import { useCategoryUsage } from '../../hooks/useCategoryManagement';
import type { RootScreenProps } from '../../navigation/types';
import { useBottomInset } from '../../theme/layout';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ReadOnlyBanner } from '../plans/ReadOnlyBanner';
import { CategoryNameSheet } from './CategoryNameSheet';
import { CategoryRemovalSheet } from './CategoryRemovalSheet';
import { CATEGORY_STYLES } from './categoryStyles';

const EMPTY_MESSAGES: Record<CategoryType, string> = {
  room: 'Rooms group your records by where things are, such as Kitchen or Garage.',
  tag: 'Tags group records across rooms, such as plumbing or insured.',
};

type OpenSheet =
  | { name: 'menu' | 'deletion'; category: CategoryUsage }
  | { name: 'naming'; category?: CategoryUsage };

export function CategoriesScreen({ route }: RootScreenProps<'Categories'>) {
  const { type } = route.params;
  const { title, icon } = CATEGORY_STYLES[type];
  const canEdit = useCanEdit();
  const bottomInset = useBottomInset();
  const query = useCategoryUsage(type);
  const categories = query.data ?? [];
  const [requestedSheet, setSheet] = useState<OpenSheet | null>(null);
  const sheet = canEdit ? requestedSheet : null;
  const closeSheet = () => setSheet(null);

  function renderItem({ item: category, index }: ListRenderItemInfo<CategoryUsage>) {
    const { name, recordCount } = category;
    return (
      <CardSegment isFirst={index === 0} isLast={index === categories.length - 1}>
        <ListRow
          title={name}
          subtitle={recordCount === 0 ? 'No records' : formatCount(recordCount, 'record')}
          leading={<IconTile icon={icon} />}
          trailing={canEdit && <Icon icon={Ellipsis} color="text-secondary" />}
          onPress={canEdit ? () => setSheet({ name: 'menu', category }) : undefined}
        />
      </CardSegment>
    );
  }

  return (
    <Screen>
      <NavigationBar title={title} />
      <VirtualList
        data={categories}
        keyExtractor={category => category.id}
        renderItem={renderItem}
        ListHeaderComponent={<ReadOnlyBanner className="pb-3.5" />}
        ListEmptyComponent={
          query.data ? (
            <EmptyListView icon={icon} title={`No ${type}s yet`} message={EMPTY_MESSAGES[type]} />
          ) : (
            <QueryFallback query={query} subject={`your ${type}s`} />
          )
        }
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
      />
      {canEdit && (
        <ScreenFooter>
          <Button
            label={`Add a ${type}`}
            icon={Plus}
            onPress={() => setSheet({ name: 'naming' })}
          />
        </ScreenFooter>
      )}
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={sheet.category.name}
          actions={[
            {
              label: 'Rename',
              icon: Pencil,
              onPress: () => setSheet({ ...sheet, name: 'naming' }),
            },
            {
              label: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => setSheet({ ...sheet, name: 'deletion' }),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'naming' && (
        <CategoryNameSheet type={type} category={sheet.category} onClose={closeSheet} />
      )}
      {sheet?.name === 'deletion' && (
        <CategoryRemovalSheet type={type} category={sheet.category} onClose={closeSheet} />
      )}
    </Screen>
  );
}
