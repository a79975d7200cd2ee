import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { HeaderBar } from './HeaderBar';
import { ListeningBadge } from './ListeningBadge';
import { ScreenFrame } from './ScreenFrame';

/** The frame of a screen above the tabs. Close goes back, so `usePreventRemove` covers it. */
export function ModalScreen({ title, headerAction, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const closeButton = (
    <IconButton
      icon={X}
      iconSize={24}
      tone="plainStrong"
      label={t('common.close')}
      onPress={() => navigation.goBack()}
      style={styles.closeButton}
    />
  );

  return (
    <ScreenFrame
      header={
        <HeaderBar title={title} leading={closeButton}>
          <ListeningBadge />
          {headerAction}
        </HeaderBar>
      }
      footer={footer}
      bottomInset={insets.bottom}
    >
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
});
