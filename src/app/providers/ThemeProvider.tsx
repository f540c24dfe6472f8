import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {usePreference} from '@/shared/services/storeHooks';
import {PALETTES} from '@/shared/theme/palettes';
import {PaletteContext, usePalette} from '@/shared/theme/themeHooks';

export function ThemeProvider({children}: {children: ReactNode}): ReactElement {
  const [theme] = usePreference('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <PaletteContext value={PALETTES[theme === 'system' ? systemScheme : theme]}>
      <StatusBar barStyle="light-content" />
      {children}
    </PaletteContext>
  );
}

export function ThemedNavigationContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const palette = usePalette();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: palette.colorScheme === 'dark',
      colors: {
        primary: palette.brand,
        background: palette.page,
        card: palette.card,
        text: palette.text,
        border: palette.border,
        notification: palette.danger,
      },
    }),
    [palette],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
