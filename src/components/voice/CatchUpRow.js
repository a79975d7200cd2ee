import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../common/SwitchRow';

/** `onChange` receives `{catchUp}`. */
export function CatchUpRow({ isOn, onChange }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t('voice.catchUp')}
      description={t('voice.catchUpDescription')}
      isOn={isOn}
      onChange={catchUp => onChange({ catchUp })}
    />
  );
}
