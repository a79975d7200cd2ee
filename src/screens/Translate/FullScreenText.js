import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/common/IconButton';
import { Overlay } from '../../components/common/Overlay';
import { OverlayTitle } from '../../components/common/OverlayTitle';
import { Text } from '../../components/common/Text';
import { LanguageAvatar } from '../../components/language/LanguageAvatar';
import { TranslationAttribution } from '../../components/language/TranslationAttribution';
import { LANGUAGES } from '../../constants/languages';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../theme/metrics';

const MAX_DISPLAY_LENGTH = 80;
const MAX_TURN_LENGTH = 400;
// At the display size, a longer word would be broken across lines.
const LONG_WORD = /[\p{Ll}\p{Lu}\d]{11}/u;

function getVariant(text, isNarrow) {
  if (!isNarrow && text.length <= MAX_DISPLAY_LENGTH && !LONG_WORD.test(text)) {
    return 'display';
  }
  return text.length <= MAX_TURN_LENGTH ? 'turn' : 'headline';
}

/** Fills the screen with `text`, to show it to another person. Open while it is rendered. */
export function FullScreenText({ text, language, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isNarrow } = useCompactLayout();

  return (
    <Overlay onClose={onClose}>
      <View
        collapsable={false}
        role="dialog"
        aria-label={t(`languages.${language}`)}
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <View style={styles.header}>
          <LanguageAvatar language={language} tone="primary" />
          <OverlayTitle
            variant="label"
            language={language}
            style={styles.language}
          >
            {LANGUAGES[language].nativeName}
          </OverlayTitle>
          <IconButton
            icon={Minimize2}
            tone="neutral"
            label={t('common.close')}
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text variant={getVariant(text, isNarrow)} language={language}>
            {text}
          </Text>
        </ScrollView>
        <TranslationAttribution />
      </View>
    </Overlay>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.surface },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.sm,
    },
    language: { flexShrink: 1 },
    closeButton: { marginLeft: 'auto', marginRight: -spacing.sm },
    content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  });
