import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { useAppStore } from '../../context/AppContext';
import { useFavoriteActions } from '../../hooks/useFavoriteActions';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { spacing } from '../../theme/metrics';
import { ReviewFooter } from './ReviewFooter';
import { ReviewList } from './ReviewList';
import { useReviewExit } from './useReviewExit';
import { useUnsavedPhrases } from './useUnsavedPhrases';

export function ReviewScreen() {
  const { t } = useTranslation();
  const mode = useAppStore('session', state => state.mode);
  const isKeyboardVisible = useKeyboardVisibility();
  const { saveFavorites } = useFavoriteActions();
  const unsavedPhrases = useUnsavedPhrases();
  const exit = useReviewExit(unsavedPhrases.length);
  const savablePhrases = unsavedPhrases.filter(
    phrase => phrase.status === 'translated',
  );
  const canSave = savablePhrases.length > 0;
  if (!mode) {
    return <ModalScreen title={t('review.title')} />;
  }

  async function saveAllAndClose() {
    exit.cancelDiscard();
    if (await saveFavorites(savablePhrases)) {
      exit.confirmDiscard();
    }
  }

  return (
    <ModalScreen
      title={t('review.title')}
      headerAction={
        canSave && (
          <Button
            size="small"
            tone="plainPrimary"
            label={t('review.saveAll')}
            onPress={() => saveFavorites(savablePhrases)}
            style={styles.saveAll}
          />
        )
      }
      footer={
        !isKeyboardVisible && (
          <ReviewFooter
            mode={mode}
            hasUnsavedPhrases={unsavedPhrases.length > 0}
          />
        )
      }
    >
      <ReviewList mode={mode} />
      {exit.isConfirmingDiscard && (
        <Dialog
          icon={Trash2}
          iconTone="danger"
          title={t('review.discardTitle', { count: unsavedPhrases.length })}
          message={t('review.discardMessage')}
          actions={[
            canSave && { label: t('review.saveAll'), onPress: saveAllAndClose },
            {
              label: t('common.discard'),
              tone: 'danger',
              onPress: exit.confirmDiscard,
            },
            { label: t('common.cancel'), onPress: exit.cancelDiscard },
          ].filter(Boolean)}
          onClose={exit.cancelDiscard}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  saveAll: { flexShrink: 1, marginRight: -spacing.lg },
});
