import { TabScreen } from '../../components/layout/TabScreen';

export function SettingsScreen() {
  return <TabScreen title="Settings" />;
}
