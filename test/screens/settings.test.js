import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { version } from '../../package.json';
import { DARK_PALETTE } from '../../src/theme/palettes';
import { chooseLanguage } from '../liveSteps';
import {
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  runAction,
  getTab,
  increaseSpeed,
} from '../renderApp';
import { GERMAN_TEXT, translateInput } from '../translateSteps';

async function openSettings(fake) {
  const app = await renderApp(fake);
  await openTab('Settings');
  return app;
}

function createAndroidPlatform() {
  const fake = createFakePlatform();
  fake.platform.device.vendor = 'google';
  fake.controls.permissions.behavior.statuses = { microphone: 'granted' };
  return fake;
}

async function chooseOption(rowTitle, optionTitle) {
  await pressControl(new RegExp(`^${rowTitle}`));
  await pressControl(new RegExp(`^${optionTitle}`), 'radio');
}

describe('interface', () => {
  it('keeps the interface language after a relaunch', async () => {
    const app = await openSettings();
    await chooseOption('Interface language', 'Español');
    await relaunchApp(app);

    expect(getTab('Ajustes')).toBeOnTheScreen();
  });

  it('returns to the language of the phone with System', async () => {
    await openSettings();
    await chooseOption('Interface language', 'Nederlands');
    await chooseOption('Taal van de app', 'Systeem');

    expect(getTab('Settings')).toBeOnTheScreen();
  });

  it('applies the dark appearance to the app and the system', async () => {
    const { controls } = await openSettings();
    await chooseOption('Appearance', 'Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({
      color: DARK_PALETTE.text,
    });
    expect(controls.device.appearance).toBe('dark');
  });
});

describe('default voice and speed', () => {
  async function chooseFrenchVoice() {
    await pressControl(/^Default voice/);
    await chooseOption('Voice language', 'French');
    await pressControl(/^Sam/, 'radio');
    await pressControl('Close');
  }

  async function speakTranslation({ controls }, targetName) {
    await openTab('Translate');
    await chooseLanguage('Translate into', targetName);
    await translateInput(GERMAN_TEXT);
    await pressControl('Speak');
    return controls.voiceEngine.getActiveUtterance();
  }

  it('speaks the language of the default voice with that voice', async () => {
    const app = await openSettings();
    await chooseFrenchVoice();

    expect((await speakTranslation(app, 'French')).voiceId).toBe('fr.sam');
  });

  it('speaks another language with its own best voice', async () => {
    const app = await openSettings();
    await chooseFrenchVoice();

    expect((await speakTranslation(app, 'Dutch')).voiceId).toBe('nl.ava');
  });

  it('names the default voice and its language after a relaunch', async () => {
    const app = await openSettings();
    await chooseFrenchVoice();
    await relaunchApp(app);
    await openTab('Settings');

    expect(screen.getByText('Sam · French')).toBeOnTheScreen();
  });

  it('shows Automatic when the default voice has been uninstalled', async () => {
    const app = await openSettings();
    await chooseFrenchVoice();
    app.controls.voiceEngine.behavior.languagesWithoutVoice = ['fr'];
    await relaunchApp(app);
    await openTab('Settings');

    expect(screen.getByLabelText('Default voice, Automatic')).toBeOnTheScreen();
  });

  it('speaks at the default speed', async () => {
    const app = await openSettings();
    await increaseSpeed();
    await increaseSpeed();

    expect((await speakTranslation(app, 'Dutch')).speed).toBe(1.5);
  });
});

describe('privacy', () => {
  const ONLINE_SWITCH_NAME = /^Allow online recognition/;
  const getOnlineSwitch = () =>
    screen.getByRole('switch', { name: ONLINE_SWITCH_NAME });

  it('has online recognition off by default', async () => {
    await openSettings();

    expect(getOnlineSwitch()).not.toBeChecked();
  });

  it('keeps consent to online recognition after a relaunch', async () => {
    const app = await openSettings();
    await pressControl(ONLINE_SWITCH_NAME, 'switch');
    await relaunchApp(app);
    await openTab('Settings');

    expect(getOnlineSwitch()).toBeChecked();
  });

  it.each([
    ['Apple', createFakePlatform],
    ['Google', createAndroidPlatform],
  ])('names %s as the receiver of audio', async (provider, createPlatform) => {
    await openSettings(createPlatform());

    expect(
      screen.getByText(new RegExp(`^Sends audio to .*${provider}`)),
    ).toBeOnTheScreen();
  });

  it('discloses the diagnostics that Google may receive on Android', async () => {
    await openSettings(createAndroidPlatform());
    await pressControl(/^Your data/);

    expect(
      screen.getByText(/Play Billing may send Google diagnostics/),
    ).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('opens the system settings', async () => {
    const { controls } = await openSettings();
    await pressControl(/^Open Settings/);

    expect(controls.permissions.settingsOpenCount).toBe(1);
  });

  it('shows a permission that was granted outside the app', async () => {
    const fake = createFakePlatform();
    fake.controls.permissions.setStatuses('denied');
    const { controls } = await openSettings(fake);
    expect(screen.getByLabelText('Microphone, Not allowed')).toBeOnTheScreen();

    await runAction(() => controls.routeMonitor.setForeground(false));
    controls.permissions.setStatuses('granted');
    await runAction(() => controls.routeMonitor.setForeground(true));
    expect(screen.getByLabelText('Microphone, Allowed')).toBeOnTheScreen();
  });

  it('lists no speech recognition permission on Android', async () => {
    await openSettings(createAndroidPlatform());

    expect(screen.queryByText('Speech recognition')).toBeNull();
  });
});

describe('about', () => {
  it('shows the version', async () => {
    await openSettings();

    expect(screen.getByText(version)).toBeOnTheScreen();
  });

  it('shows the accuracy disclaimer', async () => {
    await openSettings();

    expect(
      screen.getByText(/^Translations may contain errors/),
    ).toBeOnTheScreen();
  });

  it('credits the typeface and the icons, and not Google, on iOS', async () => {
    await openSettings();
    await pressControl('Credits and licenses');

    expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
    expect(screen.getByText(/ISC License/)).toBeOnTheScreen();
    expect(screen.queryByText(/Google/)).toBeNull();
  });

  it('shows the disclaimer of Google on Android', async () => {
    await openSettings(createAndroidPlatform());
    await pressControl('Credits and licenses');

    expect(
      screen.getByText(/Google disclaims all warranties/),
    ).toBeOnTheScreen();
  });

  it('links to Google Translate on Android', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce();
    await openSettings(createAndroidPlatform());
    await pressControl(/^Powered by Google Translate/, 'link');

    expect(openUrl).toHaveBeenCalledWith('https://cloud.google.com/translate');
  });

  it('shows the address when the link does not open', async () => {
    jest
      .spyOn(Linking, 'openURL')
      .mockRejectedValueOnce(new Error('No browser'));
    await openSettings(createAndroidPlatform());
    await pressControl(/^Powered by Google Translate/, 'link');

    expect(
      screen.getByText(/Visit cloud.google.com\/translate/),
    ).toBeOnTheScreen();
  });
});
