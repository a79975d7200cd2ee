import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../context/AppContext';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { Chip } from '../common/Chip';
import { SetupSheet } from './SetupSheet';

export function SetupChip() {
  const { t } = useTranslation();
  const { isNarrow } = useCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeSetupId = useAppStore(
    'preferences',
    state => state.activeSetupId,
  );
  const name = useAppStore(
    'setups',
    state => state.setups.find(setup => setup.id === activeSetupId)?.name,
  );

  return (
    <>
      <Chip
        icon={Layers}
        label={isNarrow ? undefined : (name ?? t('header.noSetup'))}
        aria-label={
          name ? t('header.activeSetup', { name }) : t('header.noSetup')
        }
        tone={isNarrow && name ? 'primary' : 'neutral'}
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      {isSheetOpen && <SetupSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
