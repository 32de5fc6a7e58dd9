import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { SheetProvider } from './components/sheet/SheetProvider';
import type { StackParamList } from './navigationTypes';
import { AboutScreen } from './screens/About/AboutScreen';
import { AnalysisDetailScreen } from './screens/AnalysisDetail/AnalysisDetailScreen';
import { CompareClipsScreen } from './screens/CompareClips/CompareClipsScreen';
import { GameDetailScreen } from './screens/GameDetail/GameDetailScreen';
import { LaunchScreen } from './screens/Launch/LaunchScreen';
import { OnboardingScreen } from './screens/Onboarding/OnboardingScreen';
import { SettingsScreen } from './screens/Settings/SettingsScreen';
import { StatsScreen } from './screens/Stats/StatsScreen';
import { useAppStore } from './store/useAppStore';
import { TabNavigator } from './TabNavigator';
import { useTheme } from './theme/useTheme';

const Stack = createNativeStackNavigator<StackParamList>();
// A back swipe from anywhere on the screen, the default from iOS 26, would take drags from the charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function StackNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="GameDetail" component={GameDetailScreen} />
        <Stack.Screen name="Stats" component={StatsScreen} />
        <Stack.Screen name="AnalysisDetail" component={AnalysisDetailScreen} />
        <Stack.Screen name="CompareClips" component={CompareClipsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Router(): ReactElement {
  const isReady = useAppStore(state => state.launchStatus === 'ready');
  const hasProfile = useAppStore(state => state.activeProfile !== null);
  if (!isReady) return <LaunchScreen />;
  // The key unmounts open sheets together with the screens, in the render that loses the last profile.
  return (
    <SheetProvider key={String(hasProfile)}>
      {hasProfile ? <StackNavigator /> : <OnboardingScreen />}
    </SheetProvider>
  );
}
