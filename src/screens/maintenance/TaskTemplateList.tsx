import { View } from 'react-native';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { GroupHeading } from '../../components/Section';
import { formatInterval } from '../../domain/taskLabels';
import { TASK_TEMPLATES } from './taskTemplates';

export function TaskTemplateList({ onSelect }: { onSelect: (templateId: string) => void }) {
  return (
    <View className="gap-2 pt-2">
      <GroupHeading title="Start from a common task" />
      <CardList>
        {TASK_TEMPLATES.map(({ id, icon, title, interval }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={formatInterval(interval)}
            leading={<IconTile icon={icon} />}
            onPress={() => onSelect(id)}
          />
        ))}
      </CardList>
    </View>
  );
}
