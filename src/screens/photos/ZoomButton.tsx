import clsx from 'clsx';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import type { Photo } from '../../domain/photo';

interface ZoomButtonProps {
  photo: Photo;
  label: string;
  resizeMode?: 'cover' | 'contain';
  onPress: () => void;
  /** Sets the size. */
  className: string;
}

/** A large preview that opens the full-screen viewer. */
export function ZoomButton({ photo, label, resizeMode, onPress, className }: ZoomButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx('overflow-hidden rounded-control active:opacity-80', className)}
    >
      <PhotoImage path={photo.filePath} resizeMode={resizeMode} className="grow" />
      <View className="absolute bottom-2 right-2 h-9 w-9 items-center justify-center rounded-full bg-scrim">
        <Icon icon={Maximize} color="on-photo" size={16} />
      </View>
    </Pressable>
  );
}
