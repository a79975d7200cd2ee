import { ModalScreen } from '../../components/layout/ModalScreen';

export function SetupEditorScreen() {
  return <ModalScreen title="SetupEditor" />;
}
