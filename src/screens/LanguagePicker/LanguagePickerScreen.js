import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSegment } from '../../components/common/CardSegment';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchField } from '../../components/common/SearchField';
import { SectionTitle } from '../../components/common/SectionTitle';
import { OnlineConsentDialog } from '../../components/language/OnlineConsentDialog';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { DETECT_LANGUAGE } from '../../constants/languages';
import { useAppStore, useStores } from '../../context/AppContext';
import { spacing } from '../../theme/metrics';
import { findLanguages } from '../../i18n/findLanguages';
import { LanguageRow } from './LanguageRow';

export function LanguagePickerScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const stores = useStores();
  const request = useAppStore('languages', state => state.pickerRequest);
  const { mode, side } = request;
  const [selectedLanguage, setSelectedLanguage] = useState(request[side]);
  const [consentLanguage, setConsentLanguage] = useState(null);
  const [query, setQuery] = useState('');

  const otherLanguage =
    request[side === 'sourceLang' ? 'targetLang' : 'sourceLang'];
  const titleKey = mode === 'conversation' ? `conversation.${side}` : side;
  const includesDetect = mode === 'translate' && side === 'sourceLang';
  const languages = findLanguages({
    t,
    uiLanguage: i18n.language,
    query,
    includesDetect,
  });

  function selectLanguage(language) {
    setSelectedLanguage(language);
    request.onSelect(language);
  }

  function selectLanguageAndClose(language) {
    selectLanguage(language);
    navigation.goBack();
  }

  // The picker stays open meanwhile, because it hosts the system's prompt and any failure.
  async function selectLanguageAndDownload(language, models) {
    selectLanguage(language);
    const isDownloaded = await stores.languages
      .getState()
      .downloadModels(models);
    if (isDownloaded && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handlePress({ language, status, models }) {
    const { allowOnlineRecognition } = stores.preferences.getState();
    if (status === 'download') {
      selectLanguageAndDownload(language, models);
    } else if (status === 'onlineOnly' && !allowOnlineRecognition) {
      setConsentLanguage(language);
    } else {
      selectLanguageAndClose(language);
    }
  }

  return (
    <ModalScreen title={t(`picker.titles.${titleKey}`)}>
      <View style={styles.header}>
        <SearchField
          label={t('picker.search')}
          value={query}
          onChangeText={setQuery}
        />
        {otherLanguage !== DETECT_LANGUAGE && languages.length > 0 && (
          <SectionTitle>
            {t(`picker.pairs.${mode === 'conversation' ? mode : side}`, {
              language: t(`languages.${otherLanguage}`),
            })}
          </SectionTitle>
        )}
      </View>
      <FlatList
        data={languages}
        keyExtractor={language => language}
        initialNumToRender={languages.length}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.list,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
        ListEmptyComponent={
          <EmptyState icon={Search} message={t('picker.noMatch')} />
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === languages.length - 1}
          >
            <LanguageRow
              request={request}
              language={item}
              isSelected={item === selectedLanguage}
              isSameLanguage={item === otherLanguage}
              onPress={handlePress}
            />
          </CardSegment>
        )}
      />
      {consentLanguage && (
        <OnlineConsentDialog
          language={consentLanguage}
          onAllow={() => selectLanguageAndClose(consentLanguage)}
          onClose={() => setConsentLanguage(null)}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
  },
});
