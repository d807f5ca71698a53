import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { FailedWriteBanner } from '@/components/recovery/failed-write-banner';
import { fonts } from '@/constants/theme';
import { useCollectionLoad } from '@/lib/data/use-collection-load';

import { Navigation } from './navigation';
import { RenderErrorScreen } from './screens/render-error-screen';
import { StorageErrorScreen } from './screens/storage-error-screen';
import { ThemeProvider } from './theme-provider';

const FONT_FILES = {
  [fonts.serif]: Fraunces_600SemiBold,
  [fonts.sans]: PublicSans_400Regular,
  [fonts.sansBold]: PublicSans_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Loads the fonts and every collection behind the splash screen, so no screen has a loading state. */
export function Startup() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { isPending, error, reload } = useCollectionLoad();
  // After a font error the app runs with system fonts.
  const isReady = (areFontsLoaded || fontError !== null) && !isPending;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider>
      {error ? (
        <StorageErrorScreen error={error} onRetry={reload} />
      ) : (
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <FailedWriteBanner>
            <Navigation />
          </FailedWriteBanner>
        </ErrorBoundary>
      )}
    </ThemeProvider>
  );
}
