import { createStore } from 'zustand/vanilla';
import { ENGINE_CALL_TIMEOUT_MS } from '../constants/timeouts';
import {
  downloadModel,
  getModelStatus,
} from '../services/languages/modelOperations';
import { runWithTimeout } from '../utils/runWithTimeout';

/** Caches the platform's model statuses and voices, and runs model downloads. */
export function createLanguagesStore(platform) {
  const checkByModelKey = new Map();
  const voiceRequestByLanguage = new Map();

  return createStore((set, get) => {
    function getModelState(model) {
      return get().stateByModelKey[model.key];
    }

    function setModelState(model, modelState) {
      const { stateByModelKey } = get();
      set({ stateByModelKey: { ...stateByModelKey, [model.key]: modelState } });
    }

    async function checkModel(model) {
      const status = await getModelStatus(platform, model);
      const currentState = getModelState(model);
      const isDownloading = currentState?.status === 'downloading';
      if (!isDownloading && status !== currentState?.status) {
        setModelState(model, { status });
      }
    }

    async function requestVoices(language) {
      const voices = await runWithTimeout(
        () => platform.voiceEngine.getVoices(language),
        ENGINE_CALL_TIMEOUT_MS,
      ).catch(() => {
        // The next call asks again. Until then, an empty list shows the missing-voice notice.
        voiceRequestByLanguage.delete(language);
        return get().voicesByLanguage[language] ?? [];
      });
      set({
        voicesByLanguage: { ...get().voicesByLanguage, [language]: voices },
      });
      return voices;
    }

    return {
      stateByModelKey: {},
      voicesByLanguage: {},
      /** Changes when the cached values are outdated and must be requested again. */
      revision: 0,
      /** The `{mode, side, sourceLang, targetLang, onSelect}` that opened the picker. */
      pickerRequest: null,

      setPickerRequest: pickerRequest => set({ pickerRequest }),

      checkModels(models) {
        models
          .filter(model => !checkByModelKey.has(model.key))
          .forEach(model => checkByModelKey.set(model.key, checkModel(model)));
        return Promise.all(models.map(model => checkByModelKey.get(model.key)));
      },

      /** Resolves with whether every missing model was downloaded. */
      async downloadModels(models) {
        const missingModels = models.filter(
          model => getModelState(model)?.status === 'download',
        );
        missingModels.forEach(model =>
          setModelState(model, { status: 'downloading' }),
        );
        let downloadErrorCode = null;
        for (const model of missingModels) {
          downloadErrorCode ??= await downloadModel(platform, model).then(
            () => null,
            error => error.code ?? 'failed',
          );
          const status = downloadErrorCode ? 'download' : 'ready';
          setModelState(model, { status, downloadErrorCode });
        }
        get().refreshLanguages();
        return downloadErrorCode === null;
      },

      loadVoices(language) {
        if (!voiceRequestByLanguage.has(language)) {
          voiceRequestByLanguage.set(language, requestVoices(language));
        }
        return voiceRequestByLanguage.get(language);
      },

      refreshLanguages() {
        checkByModelKey.clear();
        voiceRequestByLanguage.clear();
        set({ revision: get().revision + 1 });
      },
    };
  });
}
