import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { openTab, pressControl, runAction, typeText } from '../renderApp';
import {
  ENGLISH_TEXT,
  GERMAN_TEXT,
  INPUT_LABEL,
  openTranslate,
  translateInput,
  waitForTranslation,
} from '../translateSteps';
import { confirmDeleteAll } from '../savedSteps';

const getInput = () => screen.getByLabelText(INPUT_LABEL);

describe('typed text', () => {
  it('translates tabs, combining accents and surrounding spaces as clean text', async () => {
    await openTranslate();
    await translateInput(
      ` \r\n${GERMAN_TEXT.normalize('NFD').replace(' ', '\t')}  `,
    );

    expect(screen.getByText(ENGLISH_TEXT)).toBeOnTheScreen();
  });

  it('keeps line breaks and emoji', async () => {
    const { controls } = await openTranslate();
    await translateInput('Guten Morgen 👩🏽‍🚀\r\n\r\nGuten Abend');
    await pressControl('Copy');

    expect(controls.device.clipboardText).toBe(
      '[en] Guten Morgen 👩🏽‍🚀\n\n[en] Guten Abend',
    );
  });

  it('aligns right-to-left text to the right', async () => {
    await openTranslate();
    await translateInput('أين المحطة؟');

    expect(getInput()).toHaveStyle({ textAlign: 'right' });
  });

  it('shows markup and placeholders as typed', async () => {
    await openTranslate();
    await translateInput('Wo {{count}} $t(x) <b>');

    expect(screen.getByText('[en] Wo {{count}} $t(x) <b>')).toBeOnTheScreen();
  });

  it('makes no request for blank input', async () => {
    const { controls } = await openTranslate();
    await translateInput(' \t\r\n\u200b ');

    expect(screen.getByText(/appears as you type/)).toBeOnTheScreen();
    expect(controls.translationEngine.getRequestCount()).toBe(0);
  });

  it('speaks digits in the target language without a request', async () => {
    const { controls } = await openTranslate();
    await translateInput('1250');
    await pressControl('Speak');

    expect(controls.voiceEngine.getActiveUtterance()).toMatchObject({
      text: '1250',
      voiceId: 'en.ava',
    });
    expect(controls.translationEngine.getRequestCount()).toBe(0);
  });

  it('does not save digits without a source language', async () => {
    await openTranslate();
    await translateInput('1250');

    expect(screen.getByRole('checkbox', { name: 'Save' })).toBeDisabled();
  });

  it('is removed by Delete all', async () => {
    await openTranslate();
    await translateInput(GERMAN_TEXT);
    await pressControl('Save', 'checkbox');
    await openTab('Saved');
    await confirmDeleteAll();
    await openTab('Translate');

    expect(getInput()).toHaveDisplayValue('');
    expect(screen.queryByText(ENGLISH_TEXT)).toBeNull();
  });
});

describe('paste and the limit', () => {
  async function pasteText({ controls }, text) {
    controls.device.clipboardText = text;
    await pressControl('Paste');
  }

  it('translates pasted text', async () => {
    await pasteText(await openTranslate(), GERMAN_TEXT);
    await waitForTranslation();

    expect(screen.getByText(ENGLISH_TEXT)).toBeOnTheScreen();
  });

  it('pastes after the typed text', async () => {
    const app = await openTranslate();
    await typeText(INPUT_LABEL, 'Guten Morgen');
    await pasteText(app, 'Guten Abend');

    expect(getInput().props.value).toBe('Guten Morgen\nGuten Abend');
  });

  it('reports an empty clipboard', async () => {
    await pasteText(await openTranslate(), '');

    expect(screen.getByText(/^No text to paste/)).toBeOnTheScreen();
  });

  it('keeps 5,000 of 6,000 pasted characters, and says so', async () => {
    await pasteText(await openTranslate(), 'Wo 😀'.repeat(1500));

    expect(getInput().props.value).toBe('Wo 😀'.repeat(1250));
    expect(screen.getByText(/^The limit is 5,000/)).toBeOnTheScreen();
    expect(screen.getByText('5,000 / 5,000')).toBeOnTheScreen();
  });

  it('refuses a huge paste and keeps the typed text', async () => {
    const app = await openTranslate();
    await typeText(INPUT_LABEL, 'Guten Morgen');
    await pasteText(app, 'x'.repeat(5000000));

    expect(getInput()).toHaveDisplayValue('Guten Morgen');
    expect(screen.getByText(/^That text is too long/)).toBeOnTheScreen();
  });

  it('removes the limit message at the next edit', async () => {
    await pasteText(await openTranslate(), 'x'.repeat(6000));
    await typeText(INPUT_LABEL, 'x'.repeat(4999));

    expect(screen.queryByText(/^The limit is/)).toBeNull();
  });
});

describe('keyboard', () => {
  const SMALL_PHONE_LAYOUT = { width: 320, height: 231 };

  function openKeyboard() {
    return runAction(() => {
      fireEvent(getInput(), 'focus');
      fireEvent(getInput(), 'layout', {
        nativeEvent: { layout: SMALL_PHONE_LAYOUT },
      });
    });
  }

  it('gives the height of the language bar to the result on a small phone', async () => {
    await openTranslate();
    await openKeyboard();
    await translateInput(GERMAN_TEXT);

    expect(screen.queryByLabelText('Swap languages')).toBeNull();
    expect(screen.getByText(ENGLISH_TEXT)).toBeOnTheScreen();
  });

  it('is dismissed with a button', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openTranslate();
    await openKeyboard();
    await pressControl('Hide keyboard');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});
