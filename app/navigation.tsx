import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { usePalette, useThemeName } from '@/components/ui/theme';
import { useInitialDraft } from '@/lib/data/queries';
import type { Site } from '@/lib/site';
import { createEditDraft, createEmptyDraft, type Draft } from '@/lib/site-form';

import type { StackParams } from './routes';
import { AreaComparisonScreen } from './screens/area-comparison-screen';
import { ChecklistScreen } from './screens/checklist-screen';
import { DoorAlignmentScreen } from './screens/door-alignment-screen';
import { GuideTopicScreen } from './screens/guide-topic-screen';
import { LayoutScreen } from './screens/layout-screen';
import { LevelCalibrationScreen } from './screens/level-calibration-screen';
import { PhotoScreen } from './screens/photo-screen';
import { SiteDetailScreen } from './screens/site-detail-screen';
import { SiteFormScreen } from './screens/site-form-screen';
import { SlopeMeasurementScreen } from './screens/slope-measurement-screen';
import { WindFormScreen } from './screens/wind-form-screen';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();

/** Reopens the form that was open when the app was killed, above the screens it came from. */
function createRestoredState(draft: Draft, site: Site | undefined): InitialState {
  const params: StackParams['SiteForm'] = {
    draft: site ? createEditDraft(site) : createEmptyDraft(draft.siteId),
    restoredValues: draft.values,
  };
  const detailRoutes = site ? [{ name: 'SiteDetail', params: { siteId: site.id } }] : [];
  return { routes: [{ name: 'Tabs' }, ...detailRoutes, { name: 'SiteForm', params }] };
}

export function Navigation() {
  const palette = usePalette();
  const initialDraft = useInitialDraft();
  const theme = {
    ...DefaultTheme,
    dark: useThemeName() !== 'light',
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.background,
      text: palette.onSurface,
      border: palette.divider,
      notification: palette.error,
    },
  };

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={
        initialDraft ? createRestoredState(initialDraft.draft, initialDraft.site) : undefined
      }
    >
      {/* On iOS 26 the whole screen is a back gesture by default, which would cancel drags. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="SlopeMeasurement" component={SlopeMeasurementScreen} />
        <Stack.Screen name="LevelCalibration" component={LevelCalibrationScreen} />
        <Stack.Screen name="DoorAlignment" component={DoorAlignmentScreen} />
        <Stack.Screen name="AreaComparison" component={AreaComparisonScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="GuideTopic" component={GuideTopicScreen} />
        {/* These screens have drag handles within reach of the edge swipe. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="SiteForm" component={SiteFormScreen} />
          <Stack.Screen name="WindForm" component={WindFormScreen} />
          <Stack.Screen name="Layout" component={LayoutScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
