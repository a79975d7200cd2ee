import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/common/Dialog';

export function DeleteDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();

  function confirmDeletion() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      icon={Trash2}
      iconTone="danger"
      title={title}
      message={message}
      actions={[
        { label: confirmLabel, tone: 'dangerSolid', onPress: confirmDeletion },
        { label: t('common.cancel'), onPress: onClose },
      ]}
      onClose={onClose}
    />
  );
}
