import { DETECT_LANGUAGE } from '../../constants/languages';

// A set of models has the first status here that one of its members has.
const STATUS_PRECEDENCE = [
  'unsupported',
  'checkFailed',
  'checking',
  'downloading',
  'download',
  'onlineOnly',
];

function createTranslationModel(sourceLang, targetLang) {
  const key = `translation:${sourceLang}:${targetLang}`;
  return { type: 'translation', key, sourceLang, targetLang };
}

function createRecognitionModel(language) {
  return { type: 'recognition', key: `recognition:${language}`, language };
}

/** Returns the translation and recognition models that `mode` needs for a pair. */
export function getRequiredModels({ mode, sourceLang, targetLang }) {
  if (sourceLang === targetLang || sourceLang === DETECT_LANGUAGE) {
    return [];
  }
  const models = [createTranslationModel(sourceLang, targetLang)];
  if (mode !== 'translate') {
    models.push(createRecognitionModel(sourceLang));
  }
  if (mode === 'conversation') {
    models.push(
      createTranslationModel(targetLang, sourceLang),
      createRecognitionModel(targetLang),
    );
  }
  return models;
}

/**
 * Returns the models that decide the picker row of `language` on `side`
 * (`sourceLang` or `targetLang`). The other side's recognizer is left out, and
 * English stands in for a source that is still to be detected.
 */
export function getCandidateModels(pair, side, language) {
  const sourceLang =
    pair.sourceLang === DETECT_LANGUAGE ? 'en' : pair.sourceLang;
  return getRequiredModels({ ...pair, sourceLang, [side]: language }).filter(
    model => model.type === 'translation' || model.language === language,
  );
}

/** Returns `{status, downloadErrorCode, onlineLanguages}` of `models` as a whole. */
export function summarizeModels(models, stateByModelKey) {
  const states = models.map(model => ({
    ...model,
    status: 'checking',
    ...stateByModelKey[model.key],
  }));
  const status =
    STATUS_PRECEDENCE.find(name =>
      states.some(state => state.status === name),
    ) ?? 'ready';
  const failedState = states.find(state => state.downloadErrorCode);
  return {
    status,
    downloadErrorCode: failedState?.downloadErrorCode ?? null,
    onlineLanguages: states
      .filter(state => state.status === 'onlineOnly')
      .map(state => state.language),
  };
}
