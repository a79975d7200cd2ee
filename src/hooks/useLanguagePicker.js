import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../context/AppContext';

/**
 * Returns `openLanguagePicker(side)`, where `side` is `sourceLang` or `targetLang`.
 * `onChange` receives `{[side]: code}`. The callback travels through the store,
 * because navigation parameters must be serializable.
 */
export function useLanguagePicker({ mode, sourceLang, targetLang, onChange }) {
  const navigation = useNavigation();
  const setPickerRequest = useAppStore(
    'languages',
    state => state.setPickerRequest,
  );

  return side => {
    const onSelect = language => onChange({ [side]: language });
    setPickerRequest({ mode, side, sourceLang, targetLang, onSelect });
    navigation.navigate('LanguagePicker');
  };
}
