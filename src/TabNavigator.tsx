import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar } from './components/TabBar';
import type { TabParamList } from './navigationTypes';
import { CoachScreen } from './screens/Coach/CoachScreen';
import { FormScreen } from './screens/Form/FormScreen';
import { GamesScreen } from './screens/Games/GamesScreen';
import { HomeScreen } from './screens/Home/HomeScreen';
import { PracticeScreen } from './screens/Practice/PracticeScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Games" component={GamesScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Form" component={FormScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
    </Tab.Navigator>
  );
}
