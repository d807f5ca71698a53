import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '@/components/ui/theme';
import { palettes, type ThemeName } from '@/constants/theme';
import { useAppearance } from '@/lib/data/queries';
import { useServices } from '@/lib/services/context';

/** Provides the chosen theme and applies it to the system bars, the keyboard and the root view. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const appearance = useAppearance();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName: ThemeName = appearance === 'system' ? systemTheme : appearance;
  const barStyle = themeName === 'light' ? 'dark' : 'light';

  useEffect(() => {
    if (appearance === 'system') system.setColorScheme(null);
    else system.setColorScheme(appearance === 'light' ? 'light' : 'dark');
  }, [appearance, system]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(palettes[themeName].background);
  }, [themeName]);

  return (
    <ThemeContext value={themeName}>
      {/* The system bars cannot be red, and their white icons would spoil night vision. */}
      <StatusBar style={barStyle} hidden={themeName === 'red'} />
      <NavigationBar style={barStyle} hidden={themeName === 'red'} />
      {children}
    </ThemeContext>
  );
}
