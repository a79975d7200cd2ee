const { createScene } = require('../../support/createScene');
const {
  chooseLanguage,
  showCaption,
  startAndSpeak,
} = require('../../support/liveSteps');
const { pressControl } = require('../../support/pressControl');

const QUESTION = 'Wo kann ich eine Fahrkarte nach Lyon kaufen?';

/** Opens Conversation in German and `otherLanguage`, a pair that no interface language defaults to. */
async function openConversation(page, t, otherLanguage = 'fr') {
  await pressControl(page, t('modes.conversation'), 'tab');
  await chooseLanguage(page, t, 'conversation.languageLabels.sourceLang', 'de');
  await chooseLanguage(
    page,
    t,
    'conversation.languageLabels.targetLang',
    otherLanguage,
  );
}

function createTurnScene(
  name,
  { language, text = QUESTION, shownKey, onBeforeLaunch },
) {
  return createScene(
    `conversation-${name}`,
    async (page, t) => {
      await openConversation(page, t, language);
      await startAndSpeak(page, t, [text]);
      const result = shownKey
        ? page.getByText(t(shownKey), { exact: true })
        : page.getByRole('button', { name: t('phrase.replay') });
      await result.first().waitFor();
    },
    onBeforeLaunch,
  );
}

const scenes = [
  createScene('conversation-ready', openConversation),
  createScene('conversation-audio-sheet', async (page, t) => {
    await openConversation(page, t);
    await pressControl(page, new RegExp(`^${t('conversation.audio')},`));
    await pressControl(page, t('audio.outputRoutes.automatic'), 'radio');
  }),
  createScene('conversation-first-turn', async (page, t) => {
    await openConversation(page, t);
    await startAndSpeak(page, t, []);
  }),
  createScene('conversation-caption', async (page, t) => {
    await openConversation(page, t);
    await startAndSpeak(page, t, []);
    await showCaption(page, 'Wo kann ich eine Fahrkarte');
  }),
  createTurnScene('translating', {
    shownKey: 'microphone.translating',
    onBeforeLaunch: ({ translationEngine }) => {
      translationEngine.behavior.delayMs = Infinity;
    },
  }),
  createTurnScene('speaking', {}),
  createTurnScene('failed', {
    shownKey: 'phrase.failed',
    onBeforeLaunch: ({ translationEngine }) => {
      translationEngine.behavior.errorCode = 'failed';
    },
  }),
  createTurnScene('long-text', { text: `${QUESTION} `.repeat(7) }),
  ...['ar', 'th', 'hi', 'ja'].map(language =>
    createTurnScene(`script-${language}`, { language }),
  ),
];

module.exports = { scenes };
