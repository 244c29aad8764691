import DoorOpen from 'lucide-react-native/icons/door-open';
import Tag from 'lucide-react-native/icons/tag';
import type { IconSource } from '../../components/Icon';
import type { CategoryType } from '../../domain/category';

export const CATEGORY_STYLES: Record<CategoryType, { title: string; icon: IconSource }> = {
  room: { title: 'Rooms', icon: DoorOpen },
  tag: { title: 'Tags', icon: Tag },
};
