import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import type { StackRoutes } from '@/lib/routes';
import { strings } from '@/lib/strings';
import { colors } from '@/theme';

import { Tabs } from './Tabs';
import { later } from './later';
import { useBrowserBack } from './use-browser-back';

// This takes the tabs that are not shown out of the page, and so out of the keyboard's way.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<StackRoutes>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const EraDetail = later('EraDetailScreen');
const Quiz = later('QuizScreen');
const MockIntro = later('MockIntroScreen');
const MockTest = later('MockTestScreen');
const Result = later('ResultScreen');

export function Navigator(): ReactElement {
  const container = useNavigationContainerRef<StackRoutes>();
  useBrowserBack(container);
  return (
    <NavigationContainer ref={container} theme={THEME} documentTitle={{ formatter: () => strings.appName }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="EraDetail" component={EraDetail} />
        <Stack.Screen name="Quiz" component={Quiz} />
        <Stack.Screen name="MockIntro" component={MockIntro} />
        <Stack.Screen name="MockTest" component={MockTest} />
        <Stack.Screen name="Result" component={Result} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
