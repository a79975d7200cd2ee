import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { AboutSection } from './AboutSection';
import { InterfaceSection } from './InterfaceSection';
import { PermissionsSection } from './PermissionsSection';
import { PrivacySection } from './PrivacySection';
import { SpeechSection } from './SpeechSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.settings')}>
      <ScrollContent>
        <InterfaceSection />
        <SpeechSection />
        <PrivacySection />
        <PermissionsSection />
        <AboutSection />
      </ScrollContent>
    </TabScreen>
  );
}
