import { TabScreen } from '../../components/layout/TabScreen';

export function TranslateScreen() {
  return <TabScreen title="Translate" />;
}
