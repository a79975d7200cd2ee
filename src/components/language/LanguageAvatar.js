import ScanSearch from 'lucide-react-native/icons/scan-search';
import { StyleSheet, View } from 'react-native';
import { DETECT_LANGUAGE } from '../../constants/languages';
import { useTone } from '../../hooks/useTone';
import { radius } from '../../theme/metrics';
import { getLanguageAbbreviation } from '../../utils/getLanguageAbbreviation';
import { Text } from '../common/Text';

export function LanguageAvatar({ language, tone }) {
  const { color, colorName, backgroundColor } = useTone(tone);
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      {language === DETECT_LANGUAGE ? (
        <ScanSearch size={16} color={color} />
      ) : (
        <Text variant="tab" color={colorName} allowFontScaling={false}>
          {getLanguageAbbreviation(language)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
