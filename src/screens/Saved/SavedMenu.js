import Braces from 'lucide-react-native/icons/braces';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { useAppStore } from '../../context/AppContext';
import { DeleteDialog } from './DeleteDialog';
import { useDataActions } from './useDataActions';

const ICON_BY_EXPORT_FORMAT = { text: FileText, json: Braces };

export function SavedMenu() {
  const { t } = useTranslation();
  const { exportData, deleteAllData } = useDataActions();
  const hasFavorites = useAppStore(
    'favorites',
    state => state.favorites.length > 0,
  );
  const hasSetups = useAppStore('setups', state => state.setups.length > 0);
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);
  const canExport = hasFavorites || hasSetups;

  function startExport(format) {
    closeOverlay();
    exportData(format);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        tone="surface"
        label={t('saved.menu')}
        onPress={() => setOpenOverlay('menu')}
      />
      {openOverlay === 'menu' && (
        <Sheet title={t('saved.menuTitle')} onClose={closeOverlay}>
          <ListGroup>
            {Object.entries(ICON_BY_EXPORT_FORMAT).map(([format, icon]) => (
              <ListRow
                key={format}
                icon={icon}
                iconTone={canExport ? 'primary' : 'muted'}
                title={t(`saved.export.${format}`)}
                titleColor={canExport ? 'text' : 'textSecondary'}
                description={t(
                  canExport
                    ? `saved.export.${format}Hint`
                    : 'saved.errors.nothingToExport',
                )}
                trailing={null}
                disabled={!canExport}
                onPress={() => startExport(format)}
              />
            ))}
          </ListGroup>
          <ListGroup>
            <ListRow
              icon={Trash2}
              iconTone="danger"
              title={t('saved.deleteAll.action')}
              titleColor="danger"
              description={t('saved.deleteAll.hint')}
              trailing={null}
              onPress={() => setOpenOverlay('deleteAll')}
            />
          </ListGroup>
        </Sheet>
      )}
      {openOverlay === 'deleteAll' && (
        <DeleteDialog
          title={t('saved.deleteAll.title')}
          message={t('saved.deleteAll.message')}
          confirmLabel={t('saved.deleteAll.action')}
          onConfirm={deleteAllData}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
