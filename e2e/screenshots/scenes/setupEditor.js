const { pressControl } = require('../../support/pressControl');
const { choosePickerValue, openSetups } = require('../../support/savedSteps');
const {
  createSetupValues,
  relaunchWithData,
} = require('../../support/storedData');

const LECTURE = {
  name: 'Lecture',
  outputRoute: 'bluetooth',
  voiceId: 'en.ava',
  speed: 1.25,
  catchUp: true,
};

function createNewScene(name, run) {
  return {
    name: `editor-${name}`,
    async run(page, t) {
      await openSetups(page, t);
      await pressControl(page, t('header.createSetup'));
      await run?.(page, t);
    },
  };
}

function createEditScene(name, changes, run) {
  const setup = { ...LECTURE, ...changes };
  return {
    name: `editor-${name}`,
    async run(page, t) {
      await relaunchWithData(page, { userData: createSetupValues([setup]) });
      await openSetups(page, t);
      await pressControl(page, t('setups.editLabel', { name: setup.name }));
      await run?.(page, t);
    },
  };
}

function typeName(page, t, name) {
  return page.getByRole('textbox', { name: t('setupEditor.name') }).fill(name);
}

const scenes = [
  createNewScene('new'),
  createEditScene('edit', {}),
  createNewScene('conversation', (page, t) =>
    choosePickerValue(page, t('setupEditor.mode'), 'conversation'),
  ),
  createNewScene('translate', (page, t) =>
    choosePickerValue(page, t('setupEditor.mode'), 'translate'),
  ),
  createNewScene('name-required', (page, t) =>
    pressControl(page, t('setupEditor.save')),
  ),
  createNewScene('name-too-long', (page, t) =>
    typeName(page, t, 'Wednesday morning architecture lecture in hall B'),
  ),
  createEditScene('missing-devices', {
    name: 'Wednesday morning architecture lecture B',
    outputRoute: 'wired',
    voiceId: 'en.removed',
  }),
  createEditScene('unsupported', { sourceLang: 'id' }),
  createEditScene('voice', {}, (page, t) =>
    pressControl(page, new RegExp(`^${t('voice.title')},`)),
  ),
  createNewScene('discard', async (page, t) => {
    await typeName(page, t, 'Lecture');
    await pressControl(page, t('common.close'));
  }),
  createEditScene('write-failed', {}, async (page, t) => {
    await page.evaluate(
      'controls.storage.behavior.failingWrites = ["userData"]',
    );
    await pressControl(page, t('setupEditor.save'));
  }),
];

module.exports = { scenes };
