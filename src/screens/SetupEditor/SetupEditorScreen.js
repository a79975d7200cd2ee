import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { SectionTitle } from '../../components/common/SectionTitle';
import { LanguageBar } from '../../components/language/LanguageBar';
import { PairStatusBanner } from '../../components/language/PairStatusBanner';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MissingVoiceBanner } from '../../components/voice/MissingVoiceBanner';
import { useLanguagePicker } from '../../hooks/useLanguagePicker';
import { usePairStatus } from '../../hooks/usePairStatus';
import { validateSetup } from '../../services/setups/validateSetup';
import { spacing } from '../../theme/metrics';
import { FieldError } from './FieldError';
import { NameField } from './NameField';
import { SettingsFields } from './SettingsFields';
import { useEditorExit } from './useEditorExit';
import { useSetupDraft } from './useSetupDraft';
import { useSetupSave } from './useSetupSave';

export function SetupEditorScreen({ route }) {
  const { t } = useTranslation();
  const setupId = route.params?.setupId;
  const { draft, hasChanges, updateDraft, updateLanguages } =
    useSetupDraft(setupId);
  const { saveSetup, isSaving, errorMessage } = useSetupSave(
    route.params ?? {},
  );
  const { isConfirmingDiscard, cancelDiscard, closeEditor } =
    useEditorExit(hasChanges);
  const { mode, sourceLang, targetLang } = draft;
  const languageProps = {
    mode,
    sourceLang,
    targetLang,
    onChange: updateLanguages,
  };
  const openLanguagePicker = useLanguagePicker(languageProps);
  const pairStatus = usePairStatus(draft);
  const scrollRef = useRef(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const errors = validateSetup(draft);
  const isValid =
    Object.keys(errors).length === 0 && pairStatus.status !== 'unsupported';
  const isNameErrorShown = hasSubmitted || errors.name !== 'required';

  async function submitDraft() {
    setHasSubmitted(true);
    if (!isValid) {
      // Only the name and the languages can be invalid, and both are at the top.
      scrollRef.current.scrollTo({ y: 0 });
    } else if (await saveSetup(draft)) {
      closeEditor();
    }
  }

  return (
    <ModalScreen
      title={t(setupId ? 'setupEditor.editTitle' : 'header.createSetup')}
      footer={
        <View style={styles.footer}>
          {errorMessage && (
            <Banner icon={TriangleAlert} tone="danger" message={errorMessage} />
          )}
          <Button
            label={t('setupEditor.save')}
            isBusy={isSaving}
            onPress={submitDraft}
          />
        </View>
      }
    >
      <ScrollContent ref={scrollRef}>
        <SectionTitle>{t('setupEditor.name')}</SectionTitle>
        <NameField
          name={draft.name}
          errorCode={isNameErrorShown ? errors.name : undefined}
          onChange={name => updateDraft({ name })}
        />
        <LanguageBar {...languageProps} />
        {errors.targetLang && (
          <FieldError message={t('blockers.sameLanguage')} />
        )}
        <PairStatusBanner
          pairStatus={pairStatus}
          onChangeLanguage={() => openLanguagePicker('sourceLang')}
        />
        <MissingVoiceBanner language={targetLang} />
        <SettingsFields draft={draft} onChange={updateDraft} />
      </ScrollContent>
      {isConfirmingDiscard && (
        <Dialog
          icon={Pencil}
          iconTone="warning"
          title={t('setupEditor.discardTitle')}
          message={t('setupEditor.discardMessage')}
          actions={[
            { label: t('setupEditor.keepEditing'), onPress: cancelDiscard },
            {
              label: t('common.discard'),
              tone: 'danger',
              onPress: closeEditor,
            },
          ]}
          onClose={cancelDiscard}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
