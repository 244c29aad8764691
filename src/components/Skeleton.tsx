import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { CardList } from './Card';

const DELAY_MS = 150;
const TITLE_WIDTH_CLASSES = ['w-3/5', 'w-2/5', 'w-4/5', 'w-1/2'];

/** Placeholder rows. They appear after a delay, so a fast query causes no flash. */
export function Skeleton() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  return (
    <View accessible role="progressbar" aria-label="Loading">
      <CardList>
        {TITLE_WIDTH_CLASSES.map(widthClass => (
          <View key={widthClass} className="flex-row items-center gap-3 px-3.5 py-3">
            <View className="h-13 w-13 rounded-control bg-surface-muted" />
            <View className="flex-1 gap-2">
              <View className={`h-3.5 rounded-full bg-surface-muted ${widthClass}`} />
              <View className="h-2.5 w-1/3 rounded-full bg-surface-muted" />
            </View>
          </View>
        ))}
      </CardList>
    </View>
  );
}
