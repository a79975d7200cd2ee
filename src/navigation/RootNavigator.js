import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useAppStore } from '../context/AppContext';
import { OverlayHost } from '../context/OverlayContext';
import { usePalette } from '../context/PaletteContext';
import { LanguagePickerScreen } from '../screens/LanguagePicker/LanguagePickerScreen';
import { MinutesScreen } from '../screens/Minutes/MinutesScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SetupEditorScreen } from '../screens/SetupEditor/SetupEditorScreen';
import { selectIsReviewing } from '../stores/sessionSelectors';
import { DARK_PALETTE } from '../theme/palettes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const STACK_OPTIONS = { headerShown: false };
// A full-screen modal has the window's safe area and keyboard coordinates, and no dismiss swipe.
const MODAL_OPTIONS = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

function renderScreenLayout({ children }) {
  return <OverlayHost>{children}</OverlayHost>;
}

function createNavigationTheme(palette) {
  const { primary, background, surface, text, border, danger } = palette;
  return {
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    colors: {
      primary,
      background,
      card: surface,
      text,
      border,
      notification: danger,
    },
  };
}

export function RootNavigator() {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigationRef = useNavigationContainerRef();
  const isReviewing = useAppStore('session', selectIsReviewing);

  useEffect(() => {
    if (isReviewing) {
      navigationRef.navigate('Review');
    }
  }, [isReviewing, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Home" component={TabNavigator} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen
            name="LanguagePicker"
            component={LanguagePickerScreen}
          />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Minutes" component={MinutesScreen} />
          <Stack.Screen name="SetupEditor" component={SetupEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
