import { createFakePlatform } from '../fakes/createFakePlatform';
import { createSamplePlayer } from './createSamplePlayer';
import { getSampleLines } from './talks';

const FIRST_LINE_END_MS = 3000;

async function startSession(outputRoute) {
  const { platform, controls } = createFakePlatform();
  const { recognizer, routeMonitor } = platform;
  const finals = [];
  createSamplePlayer(controls);
  recognizer.addListener('hypothesis', ({ text, isFinal }) => {
    if (isFinal) {
      finals.push(text);
    }
  });
  await routeMonitor.selectRoute({ inputMic: 'phone', outputRoute });

  async function recognizeSpeech(language, durationMs) {
    await recognizer.startRecognition({ language });
    await jest.advanceTimersByTimeAsync(durationMs);
    await recognizer.stopRecognition();
  }

  return { finals, recognizeSpeech, routeMonitor };
}

it('plays the whole tour once on earphones', async () => {
  const { finals, recognizeSpeech } = await startSession('automatic');
  await recognizeSpeech('es', 120000);
  expect(finals).toEqual(getSampleLines('tour', 'es'));
});

it('continues the tour after a pause', async () => {
  const { finals, recognizeSpeech } = await startSession('automatic');
  await recognizeSpeech('es', FIRST_LINE_END_MS);
  await recognizeSpeech('es', 120000);
  expect(finals).toEqual(getSampleLines('tour', 'es'));
});

it('restarts the tour after the route is released', async () => {
  const { finals, recognizeSpeech, routeMonitor } =
    await startSession('automatic');
  await recognizeSpeech('es', FIRST_LINE_END_MS);
  await routeMonitor.releaseRoute();
  await recognizeSpeech('en', FIRST_LINE_END_MS);
  expect(finals).toEqual([
    'Bienvenidos a la Alhambra.',
    'Welcome to the Alhambra.',
  ]);
});

it('plays one dialogue line for each turn on the loudspeaker', async () => {
  const { finals, recognizeSpeech } = await startSession('speaker');
  await recognizeSpeech('en', 20000);
  await recognizeSpeech('fr', 20000);
  expect(finals).toEqual([
    'Where can I buy a ticket to Lyon?',
    'Au distributeur à côté de l’entrée.',
  ]);
});
