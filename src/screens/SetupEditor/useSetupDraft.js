import {
  getFocusedRouteNameFromRoute,
  useNavigation,
} from '@react-navigation/native';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { MODES } from '../../constants/modes';
import { useAppStore, useStores } from '../../context/AppContext';
import { getModeOfTab } from '../../navigation/tabs';
import { getModeSettings } from '../../services/preferences/modeSettings';
import { resolveSetupDraft } from '../../services/setups/resolveSetupDraft';

/** Returns the mode of the tab below the editor, or the first mode for any other tab. */
function getCurrentMode(navigation) {
  const [homeRoute] = navigation.getState().routes;
  const tabName = getFocusedRouteNameFromRoute(homeRoute);
  return getModeOfTab(tabName) ?? MODES[0];
}

/** Holds the editor's draft: the setup with `setupId`, or a new one with the current settings. */
export function useSetupDraft(setupId) {
  const navigation = useNavigation();
  const { setups } = useStores();
  const preferences = useAppStore('preferences', state => state);
  const voicesByLanguage = useAppStore(
    'languages',
    state => state.voicesByLanguage,
  );
  const [initialChoices] = useState(() => {
    const setup = setups.getState().setups.find(({ id }) => id === setupId);
    return setup
      ? { name: setup.name, mode: setup.mode, ...getModeSettings(setup) }
      : { name: '', mode: getCurrentMode(navigation) };
  });
  const [choices, setChoices] = useState(initialChoices);
  const draft = resolveSetupDraft(choices, preferences, voicesByLanguage);
  const initialDraft = resolveSetupDraft(
    initialChoices,
    preferences,
    voicesByLanguage,
  );

  function updateDraft(changes) {
    setChoices(previous => ({ ...previous, ...changes }));
  }

  /** Keeps both languages across a change of mode, and drops the voice of an earlier target. */
  function updateLanguages(changes) {
    const { sourceLang, targetLang } = { ...draft, ...changes };
    const voiceId = targetLang === draft.targetLang ? choices.voiceId : null;
    updateDraft({ sourceLang, targetLang, voiceId });
  }

  return {
    draft,
    hasChanges: !shallow(draft, initialDraft),
    updateDraft,
    updateLanguages,
  };
}
