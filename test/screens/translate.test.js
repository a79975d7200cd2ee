import { screen } from '@testing-library/react-native';
import { chooseLanguage, expectBalance } from '../liveSteps';
import { advanceTime, pressControl, typeText } from '../renderApp';
import {
  ENGLISH_TEXT,
  GERMAN_TEXT,
  INPUT_LABEL,
  openTranslate,
  translateInput,
  waitForTranslation,
} from '../translateSteps';

const UNDETECTED_MESSAGE = 'Not sure which language this is.';

describe('translation as you type', () => {
  it('makes one request for a burst of keystrokes', async () => {
    const { controls } = await openTranslate();
    for (const text of ['Guten', 'Guten M', 'Guten Mor']) {
      await typeText(INPUT_LABEL, text);
      await advanceTime(100);
    }
    await translateInput('Guten Morgen');

    expect(controls.translationEngine.getRequestCount()).toBe(1);
  });

  it('shows only the newest result when an older request ends later', async () => {
    const { controls } = await openTranslate();
    controls.translationEngine.behavior.delayMsByText['Guten Morgen'] = 3000;
    await translateInput('Guten Morgen');
    await translateInput('Guten Abend');
    await advanceTime(3000);

    expect(screen.getByText('[en] Guten Abend')).toBeOnTheScreen();
    expect(screen.queryByText('[en] Guten Morgen')).toBeNull();
  });

  it('keeps the previous result, without Save, while a new one loads', async () => {
    await openTranslate();
    await translateInput('Guten Morgen');
    await typeText(INPUT_LABEL, 'Guten Abend');

    expect(screen.getByText('[en] Guten Morgen')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Save' })).toBeDisabled();
  });

  it('does not show a cleared result again for new text', async () => {
    await openTranslate();
    await translateInput('Guten Morgen');
    await pressControl('Clear text');
    await typeText(INPUT_LABEL, 'Bonjour');

    expect(screen.queryByText('[en] Guten Morgen')).toBeNull();
    expect(screen.queryByText('Detected: German')).toBeNull();
  });

  it('translates again when the target language changes', async () => {
    await openTranslate();
    await translateInput('Guten Morgen');
    await chooseLanguage('Translate into', 'Italian');
    await waitForTranslation();

    expect(screen.getByText('[it] Guten Morgen')).toBeOnTheScreen();
  });

  it('uses no minutes', async () => {
    await openTranslate();
    await translateInput(GERMAN_TEXT);
    await pressControl('Speak');
    await advanceTime(10000);

    expectBalance('20:00');
  });
});

describe('detection', () => {
  it('accepts a confidence of 0.5', async () => {
    const { controls } = await openTranslate();
    controls.translationEngine.behavior.detection = {
      language: 'fr',
      confidence: 0.5,
    };
    await translateInput('Pain');

    expect(screen.getByText('Detected: French')).toBeOnTheScreen();
  });

  it('asks for the source language below a confidence of 0.5', async () => {
    const { controls } = await openTranslate();
    controls.translationEngine.behavior.detection = {
      language: 'fr',
      confidence: 0.49,
    };
    await translateInput('Pain');

    expect(screen.getByText(UNDETECTED_MESSAGE)).toBeOnTheScreen();
    expect(controls.translationEngine.getRequestCount()).toBe(0);
  });

  it('asks for the source language when detection fails', async () => {
    const { platform } = await openTranslate();
    platform.translationEngine.detectLanguage = () =>
      Promise.reject(new Error('Simulated failure'));
    await translateInput(GERMAN_TEXT);

    expect(screen.getByText(UNDETECTED_MESSAGE)).toBeOnTheScreen();
  });

  it('translates undetected text once its language is chosen', async () => {
    await openTranslate();
    await translateInput('Pain');
    await chooseLanguage('Choose language', 'French');
    await waitForTranslation();

    expect(screen.getByText('[en] Pain')).toBeOnTheScreen();
  });

  it('overrides the detected language from its chip', async () => {
    const { platform } = await openTranslate();
    const translateText = jest.spyOn(
      platform.translationEngine,
      'translateText',
    );
    await translateInput('Wo');
    await chooseLanguage('Detected: German', 'Dutch');
    await waitForTranslation();

    expect(translateText).toHaveBeenLastCalledWith('Wo', 'nl', 'en');
    expect(screen.queryByText('Detected: German')).toBeNull();
  });

  it('offers another target for text that is in the target language', async () => {
    await openTranslate();
    await translateInput('Hello there');
    expect(
      screen.getByText('This text is already in English.'),
    ).toBeOnTheScreen();

    await chooseLanguage('Translate into…', 'Italian');
    await waitForTranslation();
    expect(screen.getByText('[it] Hello there')).toBeOnTheScreen();
  });
});

describe('unavailable translation', () => {
  it('translates after the detected language is downloaded', async () => {
    await openTranslate();
    await translateInput('Где вокзал?');
    await pressControl('Download');
    await advanceTime(1500);
    await waitForTranslation();

    expect(screen.getByText('[en] Где вокзал?')).toBeOnTheScreen();
  });

  it('reports an unsupported pair without a request', async () => {
    const { controls } = await openTranslate();
    controls.translationEngine.behavior.statusByLanguage.de = 'unsupported';
    await translateInput(GERMAN_TEXT);

    expect(screen.getByText(/doesn’t support this pair/)).toBeOnTheScreen();
    expect(controls.translationEngine.getRequestCount()).toBe(0);
  });

  it('translates the same text on Retry', async () => {
    const { behavior } = (await openTranslate()).controls.translationEngine;
    behavior.errorCode = 'failed';
    await translateInput(GERMAN_TEXT);
    behavior.errorCode = null;
    await pressControl('Retry');
    await waitForTranslation();

    expect(screen.getByText(ENGLISH_TEXT)).toBeOnTheScreen();
  });

  it('fails a request that never settles', async () => {
    const { controls } = await openTranslate();
    controls.translationEngine.behavior.delayMs = Infinity;
    await translateInput(GERMAN_TEXT);
    await advanceTime(10000);

    expect(screen.getByText(/^Couldn’t translate this/)).toBeOnTheScreen();
  });
});

describe('swap', () => {
  function expectPair(sourceName, targetName) {
    expect(
      screen.getByLabelText(`Translate from: ${sourceName}`),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`Translate into: ${targetName}`),
    ).toBeOnTheScreen();
  }

  it('translates the result back into the detected language', async () => {
    await openTranslate();
    await translateInput(GERMAN_TEXT);
    await pressControl('Swap languages');
    await waitForTranslation();

    expectPair('English', 'German');
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(ENGLISH_TEXT);
    expect(screen.getByText(GERMAN_TEXT)).toBeOnTheScreen();
  });

  it('takes the other language of Conversation when none is detected', async () => {
    await openTranslate();
    await pressControl('Swap languages');

    expectPair('English', 'Spanish');
  });

  it('never puts one language on both sides', async () => {
    await openTranslate();
    await translateInput('Hello there');
    await pressControl('Swap languages');

    expectPair('English', 'Spanish');
  });

  it('does not replace the input with an outdated result', async () => {
    await openTranslate();
    await translateInput('Guten Morgen');
    await typeText(INPUT_LABEL, 'Guten Abend');
    await pressControl('Swap languages');

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(
      'Guten Abend',
    );
  });
});
