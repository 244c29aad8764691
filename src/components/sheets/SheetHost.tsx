import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { useRequiredContext } from '../../contexts/useRequiredContext';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={sheetCount > 0} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

export function useSheetRegistration(): void {
  const setSheetCount = useRequiredContext(SheetCountContext, 'SheetCountContext');
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}
