import { useMemo } from 'react';
import { useAppStore } from '../context/AppContext';
import { getRequiredModels } from '../services/languages/requiredModels';
import { useModelSummary } from './useModelSummary';

/** Returns the summary of the models that `mode` needs for a pair, and `downloadPair`. */
export function usePairStatus({ mode, sourceLang, targetLang }) {
  const downloadModels = useAppStore(
    'languages',
    state => state.downloadModels,
  );
  const models = useMemo(
    () => getRequiredModels({ mode, sourceLang, targetLang }),
    [mode, sourceLang, targetLang],
  );
  return {
    ...useModelSummary(models),
    downloadPair: () => downloadModels(models),
  };
}
