import core from './core.json';
import live from './live.json';
import translate from './translate.json';
import saved from './saved.json';
import minutes from './minutes.json';
import settings from './settings.json';

export default {
  ...core,
  ...live,
  ...translate,
  ...saved,
  ...minutes,
  ...settings,
};
