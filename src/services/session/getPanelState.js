function getPromptName(session, language, lastPhrase, isAutoTurnEnabled) {
  const isOwnTurn = session.turnLang === language;
  if (isOwnTurn && session.isMicrophoneOpen) {
    const hasFailed =
      lastPhrase?.status === 'failed' && lastPhrase.sourceLang === language;
    return hasFailed && !session.caption ? 'pleaseRepeat' : 'speakNow';
  }
  const isIdle =
    session.state === 'listening' &&
    lastPhrase?.status !== 'translating' &&
    !session.caption;
  const needsTap = session.isAwaitingTap || (!isOwnTurn && !isAutoTurnEnabled);
  return isIdle && needsTap ? 'tapToSpeak' : 'pleaseWait';
}

/**
 * Returns what the Conversation panel of `language` shows. `textType` is `caption`,
 * `translation` (of the other person's phrase), `source` (the own phrase) or null.
 */
export function getPanelState(session, language, isAutoTurnEnabled) {
  const lastPhrase = session.phrases.at(-1);
  const isOwnTurn = session.turnLang === language;
  const isTranslationTarget =
    lastPhrase?.targetLang === language && lastPhrase.status === 'translated';
  const isVoicePlaying = session.state === 'speaking';
  const panel = {
    isOwnTurn,
    isActive: isVoicePlaying
      ? isTranslationTarget
      : isOwnTurn && session.state !== 'paused',
    isListening: isOwnTurn && session.isMicrophoneOpen,
    promptName: getPromptName(session, language, lastPhrase, isAutoTurnEnabled),
    phrase: lastPhrase,
  };

  if (panel.isListening && session.caption) {
    return { ...panel, textType: 'caption', text: session.caption };
  }
  if (isTranslationTarget) {
    return {
      ...panel,
      textType: 'translation',
      text: lastPhrase.translatedText,
    };
  }
  if (lastPhrase?.sourceLang === language) {
    return { ...panel, textType: 'source', text: lastPhrase.sourceText };
  }
  return { ...panel, textType: null, text: null };
}
