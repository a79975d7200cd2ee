import { ModalScreen } from '../../components/layout/ModalScreen';

export function MinutesScreen() {
  return <ModalScreen title="Minutes" />;
}
