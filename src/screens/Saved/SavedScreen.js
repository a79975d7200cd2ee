import { TabScreen } from '../../components/layout/TabScreen';

export function SavedScreen() {
  return <TabScreen title="Saved" />;
}
