import { useEffect } from 'react';
import { useAppStore } from '../context/AppContext';
import { summarizeModels } from '../services/languages/requiredModels';

/** Checks the memoized `models`, and returns `{status, downloadErrorCode, onlineLanguages}`. */
export function useModelSummary(models) {
  const checkModels = useAppStore('languages', state => state.checkModels);
  const revision = useAppStore('languages', state => state.revision);
  const stateByModelKey = useAppStore(
    'languages',
    state => state.stateByModelKey,
  );

  useEffect(() => {
    checkModels(models);
  }, [checkModels, models, revision]);

  return summarizeModels(models, stateByModelKey);
}
