import { createContext, useContext, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

const IsDarkThemeContext = createContext(false);

/** Follows the system theme with one subscription, instead of one for every icon. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  return (
    <IsDarkThemeContext value={isDark}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </IsDarkThemeContext>
  );
}

export function useIsDarkTheme(): boolean {
  return useContext(IsDarkThemeContext);
}
