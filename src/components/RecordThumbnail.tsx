import FileText from 'lucide-react-native/icons/file-text';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Receipt from 'lucide-react-native/icons/receipt';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';
import type { RecordKind } from '../domain/record';
import { IconTile, type IconTileProps } from './IconTile';
import { PhotoImage } from './PhotoImage';

export const KIND_STYLES: Record<RecordKind, Pick<IconTileProps, 'icon' | 'tone'>> = {
  appliance: { icon: WashingMachine, tone: 'primary' },
  repair: { icon: Wrench, tone: 'warning' },
  paint: { icon: PaintRoller, tone: 'info' },
  receipt: { icon: Receipt, tone: 'success' },
  other: { icon: FileText, tone: 'neutral' },
};

interface RecordThumbnailProps {
  kind: RecordKind;
  thumbnailPath: string | null;
}

/** The record's first photo with a kind badge, or the kind's icon alone. */
export function RecordThumbnail({ kind, thumbnailPath }: RecordThumbnailProps) {
  if (thumbnailPath === null) return <IconTile size="medium" {...KIND_STYLES[kind]} />;
  return (
    <View>
      <PhotoImage isThumbnail path={thumbnailPath} className="h-13 w-13 rounded-control" />
      <View className="absolute -bottom-1 -right-1">
        <IconTile size="badge" {...KIND_STYLES[kind]} />
      </View>
    </View>
  );
}
