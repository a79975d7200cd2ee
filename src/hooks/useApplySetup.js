import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../context/AppContext';
import { TAB_NAME_BY_MODE } from '../navigation/tabs';

/** Returns a function that applies a setup and opens the tab of its mode. */
export function useApplySetup() {
  const navigation = useNavigation();
  const applySetup = useAppStore('app', state => state.applySetup);
  return setup => {
    navigation.navigate(TAB_NAME_BY_MODE[setup.mode]);
    applySetup(setup);
  };
}
