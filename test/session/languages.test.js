import {
  getCandidateModels,
  summarizeModels,
} from '../../src/services/languages/requiredModels';
import {
  readPairSummary,
  readRequiredModels,
} from '../../src/stores/readStartBlocker';
import {
  advanceTime,
  ENGINE_TIMEOUT_MS,
  launchStores,
  startConversation,
  startInterpreter,
  startSession,
} from './launchStores';

// The fakes need a download for uk (translation) and ru (translation and recognition).
async function checkPair(mode, settings, behaviors) {
  const app = await launchStores({ [mode]: settings, behaviors });
  const models = readRequiredModels(app.stores, mode);
  await app.getLanguages().checkModels(models);
  return {
    ...app,
    downloadPair: () => app.getLanguages().downloadModels(models),
    getSummary: () => readPairSummary(app.stores, mode),
  };
}

describe('pair checks', () => {
  it.each([
    ['sameLanguage', 'en'],
    ['unsupported', 'id'],
    ['download', 'uk'],
  ])(
    'blocks Start with %s from %s into English',
    async (blocker, sourceLang) => {
      const app = await startInterpreter({ interpreter: { sourceLang } });
      expect(app.getBlocker('interpreter')).toBe(blocker);
      expect(app.getSession().state).toBe('idle');
    },
  );

  it('blocks Start while the download runs', async () => {
    const app = await checkPair('interpreter', { sourceLang: 'uk' });
    app.downloadPair();
    expect(app.getBlocker('interpreter')).toBe('downloading');
  });

  it('starts once the translation and recognition models are downloaded', async () => {
    const app = await checkPair('interpreter', { sourceLang: 'ru' });
    app.downloadPair();
    await advanceTime(3000);
    await startSession(app, 'interpreter');
    expect(app.getMicrophone()).toEqual({ language: 'ru', isOnline: false });
  });

  it('needs no recognizer for the target language of Interpreter', async () => {
    const app = await checkPair('interpreter', { targetLang: 'pl' });
    expect(app.getBlocker('interpreter')).toBeNull();
  });

  it('needs a recognizer for both languages of Conversation', async () => {
    const app = await checkPair(
      'conversation',
      {},
      { recognizer: { statusByLanguage: { es: 'download' } } },
    );
    expect(app.getBlocker('conversation')).toBe('download');
  });

  it('needs both translation directions in Conversation', async () => {
    const app = await launchStores();
    app.platform.translationEngine.getLanguagePairStatus = async sourceLang =>
      sourceLang === 'es' ? 'download' : 'ready';
    await startSession(app, 'conversation');
    expect(app.getBlocker('conversation')).toBe('download');
  });

  it('reports a status check that never settles', async () => {
    const app = await launchStores();
    app.platform.recognizer.getRecognizerStatus = () => new Promise(() => {});
    await startSession(app, 'interpreter');
    await advanceTime(ENGINE_TIMEOUT_MS);
    expect(app.getBlocker('interpreter')).toBe('checkFailed');
  });
});

it.each([
  ['interpreter', 'sourceLang', 'onlineOnly'],
  ['interpreter', 'targetLang', 'ready'],
  ['conversation', 'targetLang', 'onlineOnly'],
  ['translate', 'sourceLang', 'ready'],
])(
  'gives Polish in the picker of %s, as %s, the status %s',
  async (mode, side, expectedStatus) => {
    const app = await launchStores();
    const pair = { ...app.getPreferences()[mode], mode };
    const models = getCandidateModels(pair, side, 'pl');
    await app.getLanguages().checkModels(models);
    const { stateByModelKey } = app.getLanguages();
    expect(summarizeModels(models, stateByModelKey).status).toBe(
      expectedStatus,
    );
  },
);

describe('a failed download', () => {
  it.each([
    ['declined', { downloadErrorCode: 'declined' }],
    ['timeout', { downloadDelayMs: Infinity }],
  ])('returns to download with the reason %s', async (code, behavior) => {
    const app = await checkPair(
      'interpreter',
      { sourceLang: 'uk' },
      { translationEngine: behavior },
    );
    app.downloadPair();
    await advanceTime(10 * 60 * 1000);
    expect(app.getSummary()).toMatchObject({
      status: 'download',
      downloadErrorCode: code,
    });
  });

  it('returns to download with the reason offline when the connection drops', async () => {
    const app = await checkPair('interpreter', { sourceLang: 'uk' });
    app.downloadPair();
    await advanceTime(500);
    app.controls.network.isAvailable = false;
    await advanceTime(1000);
    expect(app.getSummary()).toMatchObject({
      status: 'download',
      downloadErrorCode: 'offline',
    });
  });

  it('keeps its reason when the status is checked again', async () => {
    const app = await checkPair('interpreter', { sourceLang: 'uk' });
    app.controls.network.isAvailable = false;
    await app.downloadPair();
    await startSession(app, 'interpreter');
    expect(app.getSummary().downloadErrorCode).toBe('offline');
  });
});

describe('online recognition', () => {
  // The fake recognizes Polish online only.
  const interpreter = { sourceLang: 'pl' };
  const preferences = { allowOnlineRecognition: true };
  const withdrawConsent = app =>
    app.getPreferences().updatePreferences({ allowOnlineRecognition: false });

  it('asks for consent, and opens no microphone without it', async () => {
    const app = await startInterpreter({ interpreter });
    expect(app.getBlocker('interpreter')).toBe('consent');
    expect(app.controls.recognizer.startRequests).toEqual([]);
  });

  it('runs with consent, and says so', async () => {
    const app = await startInterpreter({ interpreter, preferences });
    expect(app.getSession()).toMatchObject({
      state: 'listening',
      isOnline: true,
    });
  });

  it('is not used for a language that has an on-device recognizer', async () => {
    const app = await startInterpreter({ preferences });
    expect(app.getSession()).toMatchObject({
      state: 'listening',
      isOnline: false,
    });
  });

  it('blocks Start without a connection', async () => {
    const app = await launchStores({ interpreter, preferences });
    app.controls.network.isAvailable = false;
    await startSession(app, 'interpreter');
    expect(app.getBlocker('interpreter')).toBe('offline');
  });

  it('does not replace a model that was removed during the session', async () => {
    const app = await startInterpreter({ preferences });
    app.controls.recognizer.behavior.statusByLanguage.es = 'onlineOnly';
    app.getSession().setPaused(true);
    app.getSession().setPaused(false);
    await advanceTime(1000);
    expect(app.getSession()).toMatchObject({
      stopReason: 'recognizerError',
      errorCode: 'unavailable',
    });
  });

  it('stops at once when consent is turned off', async () => {
    const app = await startInterpreter({ interpreter, preferences });
    withdrawConsent(app);
    expect(app.getMicrophone()).toBeNull();
    expect(app.getSession().state).toBe('stopped');
  });

  it('stops a Conversation whose next turn would be online', async () => {
    const conversation = { targetLang: 'pl' };
    const app = await startConversation({ conversation, preferences });
    withdrawConsent(app);
    expect(app.getSession().state).toBe('stopped');
  });

  it('does not start when consent is turned off while starting', async () => {
    const app = await launchStores({ interpreter, preferences });
    app.getSession().startSession('interpreter');
    withdrawConsent(app);
    await advanceTime(1000);
    expect(app.controls.recognizer.startRequests).toEqual([]);
  });

  it('leaves an on-device session running when consent is turned off', async () => {
    const app = await startInterpreter({ preferences });
    withdrawConsent(app);
    expect(app.getSession().state).toBe('listening');
  });
});
