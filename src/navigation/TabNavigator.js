import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { InterpreterScreen } from '../screens/Interpreter/InterpreterScreen';
import { SavedScreen } from '../screens/Saved/SavedScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TranslateScreen } from '../screens/Translate/TranslateScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_OPTIONS = { headerShown: false };

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Interpreter" component={InterpreterScreen} />
      <Tab.Screen name="Conversation" component={ConversationScreen} />
      <Tab.Screen name="Translate" component={TranslateScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
