import { useRoute } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../context/AppContext';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { getModeOfTab } from '../../navigation/tabs';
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
  const setup = useAppStore('setups', state =>
    state.setups.find(({ id }) => id === activeSetupId),
  );
  const tabMode = getModeOfTab(useRoute().name);
  // A setup holds the settings of its own mode only.
  const isOtherMode = tabMode && tabMode !== setup?.mode;
  const name = isOtherMode ? undefined : setup?.name;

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
