import { DIALOGUE_SCRIPT } from './dialogueScript';
import { TOUR_SCRIPT } from './tourScript';

function createTalks(kind, script) {
  return Object.entries(script).map(([language, lines]) => ({
    kind,
    language,
    lines: lines.map(line => line.replaceAll('|', '')),
  }));
}

/** `{kind, language, lines}`: a `tour` and a `dialogue` for each language. */
export const SAMPLE_TALKS = [
  ...createTalks('tour', TOUR_SCRIPT),
  ...createTalks('dialogue', DIALOGUE_SCRIPT),
];

export function getSampleLines(kind, language) {
  return SAMPLE_TALKS.find(
    talk => talk.kind === kind && talk.language === language,
  ).lines;
}
