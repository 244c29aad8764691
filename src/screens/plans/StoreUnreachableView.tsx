import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../components/useAnnouncement';

const TITLE = 'Couldn’t reach the store';

interface StoreUnreachableViewProps {
  notice: ReactNode;
  onRetry: () => void;
  onClose: () => void;
}

export function StoreUnreachableView({ notice, onRetry, onClose }: StoreUnreachableViewProps) {
  useAnnouncement(TITLE);
  return (
    <>
      <Card>
        <ListRow
          title={TITLE}
          subtitle="Plans and prices need a connection. You can come back to them from Settings."
          leading={<IconTile icon={CloudOff} tone="warning" />}
        />
      </Card>
      {notice}
      <View className="gap-2">
        <Button label="Retry" onPress={onRetry} />
        <Button label="Not now" variant="secondary" onPress={onClose} />
      </View>
    </>
  );
}
