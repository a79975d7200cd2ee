import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Text } from '../../components/common/Text';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAppStore } from '../../context/AppContext';
import { useApplySetup } from '../../hooks/useApplySetup';
import { radius, spacing } from '../../theme/metrics';
import { DeleteDialog } from './DeleteDialog';
import { SetupCard } from './SetupCard';
import { useDataActions } from './useDataActions';

export function SetupsSegment() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applySetup = useApplySetup();
  const { deleteSetup } = useDataActions();
  const setups = useAppStore('setups', state => state.setups);
  const activeSetupId = useAppStore(
    'preferences',
    state => state.activeSetupId,
  );
  const [setupToDelete, setSetupToDelete] = useState(null);
  const createAction = {
    icon: Plus,
    label: t('header.createSetup'),
    onPress: () => navigation.navigate('SetupEditor'),
  };

  if (setups.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Layers}
          message={t('header.noSetupsMessage')}
          action={createAction}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <FlatList
        data={setups}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Button
            {...createAction}
            size="small"
            tone="primary"
            style={styles.createButton}
          />
        }
        ListFooterComponent={
          <Text variant="secondary" color="textSecondary" isCentered>
            {t('setups.hint')}
          </Text>
        }
        renderItem={({ item: setup }) => (
          <SetupCard
            setup={setup}
            isActive={setup.id === activeSetupId}
            onApply={() => applySetup(setup)}
            onEdit={() =>
              navigation.navigate('SetupEditor', { setupId: setup.id })
            }
            onDelete={() => setSetupToDelete(setup)}
          />
        )}
      />
      {setupToDelete && (
        <DeleteDialog
          title={t('setups.deleteTitle')}
          message={t('setups.deleteMessage', { name: setupToDelete.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteSetup(setupToDelete.id)}
          onClose={() => setSetupToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  createButton: { borderRadius: radius.field },
});
