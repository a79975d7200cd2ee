import { screen } from '@testing-library/react-native';
import { chooseLanguage } from '../liveSteps';
import { openTab, pressControl, relaunchApp, getTab } from '../renderApp';
import { renderSetups } from '../savedSteps';
import { createDraft } from '../testData';

function expectButton(name) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

it('leads from the empty state to the editor', async () => {
  await renderSetups();
  expect(
    screen.getByText('Create a setup to reuse your languages and audio.'),
  ).toBeOnTheScreen();

  await pressControl('New setup');
  expectButton('Save setup');
});

it('applies a setup and opens its mode', async () => {
  await renderSetups(
    createDraft({ mode: 'conversation', outputRoute: 'speaker' }),
  );
  await pressControl(/^Apply Museum tour/);

  expect(getTab('Conversation')).toBeSelected();
  expectButton('Your language: Italian');
});

it('keeps the applied languages and audio across a relaunch', async () => {
  const fake = await renderSetups(createDraft({ inputMic: 'headset' }));
  await pressControl(/^Apply Museum tour/);
  await relaunchApp(fake);

  expectButton('Setup: Museum tour');
  expectButton('Translate from: Italian');
  expectButton('Microphone, Headset');
});

it('marks the active setup until one of its values changes', async () => {
  await renderSetups(createDraft());
  await pressControl(/^Apply Museum tour/);
  await openTab('Saved');
  expect(screen.getByText('Active')).toBeOnTheScreen();

  await openTab('Interpreter');
  await chooseLanguage('Translate from', 'French');
  await openTab('Saved');
  expect(screen.queryByText('Active')).toBeNull();
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])(
  'after %s in the confirmation lists %i setups',
  async (actionName, expectedCount) => {
    await renderSetups(createDraft());
    await pressControl('Delete Museum tour');
    await pressControl(actionName);

    expect(screen.queryAllByText('Museum tour')).toHaveLength(expectedCount);
  },
);

it('keeps a setup whose deletion cannot be written', async () => {
  const { controls } = await renderSetups(createDraft());
  controls.storage.behavior.failingWrites = ['userData'];
  await pressControl('Delete Museum tour');
  await pressControl('Delete');

  expect(screen.getByText(/^Couldn’t delete/)).toBeOnTheScreen();
  expect(screen.getByText('Museum tour')).toBeOnTheScreen();
});

it.each([
  '{{count}}',
  '{{name}}',
  '$t(common.save)',
  '<b>',
  '"a" $& \'b\'',
  '(.*',
])('shows the name %s as typed', async name => {
  await renderSetups(createDraft({ name }));
  expect(screen.getByText(name)).toBeOnTheScreen();

  await pressControl(`Delete ${name}`);
  expect(
    screen.getByText(`“${name}” will be deleted. You can’t undo this.`),
  ).toBeOnTheScreen();
});
