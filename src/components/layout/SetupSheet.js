import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { useApplySetup } from '../../hooks/useApplySetup';
import { formatLanguagePair } from '../../i18n/formatLanguagePair';
import { ICON_BY_MODE } from '../../navigation/tabs';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { OptionSheet } from '../common/OptionSheet';
import { Sheet } from '../common/Sheet';

export function SetupSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applySetup = useApplySetup();
  const setups = useAppStore('setups', state => state.setups);
  const activeSetupId = useAppStore(
    'preferences',
    state => state.activeSetupId,
  );

  function openEditor() {
    onClose();
    navigation.navigate('SetupEditor', { shouldApply: true });
  }

  const createButton = (
    <Button
      icon={Plus}
      tone="primary"
      label={t('header.createSetup')}
      onPress={openEditor}
    />
  );

  if (setups.length === 0) {
    return (
      <Sheet title={t('header.setups')} onClose={onClose}>
        <EmptyState icon={Layers} message={t('header.noSetupsMessage')} />
        {createButton}
      </Sheet>
    );
  }
  return (
    <OptionSheet
      title={t('header.setups')}
      options={setups.map(setup => ({
        value: setup.id,
        icon: ICON_BY_MODE[setup.mode],
        title: setup.name,
        description: formatLanguagePair(t, setup),
      }))}
      selectedValue={activeSetupId}
      onSelect={id => applySetup(setups.find(setup => setup.id === id))}
      onClose={onClose}
    >
      {createButton}
    </OptionSheet>
  );
}
