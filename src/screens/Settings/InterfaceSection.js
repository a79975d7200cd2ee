import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OptionSheet } from '../../components/common/OptionSheet';
import { LANGUAGES, UI_LANGUAGE_CODES } from '../../constants/languages';
import { usePreference } from '../../hooks/usePreference';

/** Shows the preference `name`, and opens a sheet of its `options`. */
function PreferenceRow({ name, icon, options }) {
  const { t } = useTranslation();
  const [value, setValue] = usePreference(name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`settings.${name}`);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value).title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={setValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function InterfaceSection() {
  const { t } = useTranslation();
  const systemOption = {
    value: 'system',
    title: t('settings.system'),
    description: t('settings.systemDescription'),
  };
  // Each language has its own name, so that it can be found from any interface language.
  const languageOptions = UI_LANGUAGE_CODES.map(code => ({
    value: code,
    title: LANGUAGES[code].nativeName,
    description: t(`languages.${code}`),
  }));

  return (
    <ListGroup>
      <PreferenceRow
        name="uiLanguage"
        icon={Globe}
        options={[systemOption, ...languageOptions]}
      />
      <PreferenceRow
        name="appearance"
        icon={SunMoon}
        options={[
          { ...systemOption, icon: Smartphone },
          { value: 'light', title: t('settings.light'), icon: Sun },
          { value: 'dark', title: t('settings.dark'), icon: Moon },
        ]}
      />
    </ListGroup>
  );
}
