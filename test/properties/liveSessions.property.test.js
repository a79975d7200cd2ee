import fc from 'fast-check';
import { createSequenceArbitrary } from './createSequenceArbitrary';
import { runSequence } from './runSequence';

const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 150),
};
const TIMEOUT_MS = 60000 + RUN_OPTIONS.numRuns * 1000;

it.each([
  ['Interpreter', ['interpreter']],
  ['Conversation', ['conversation']],
  ['alternating', ['interpreter', 'conversation']],
])(
  'keeps every invariant through random %s sessions',
  async (_, modes) => {
    const sequences = createSequenceArbitrary(modes);
    await fc.assert(fc.asyncProperty(sequences, runSequence), RUN_OPTIONS);
  },
  TIMEOUT_MS,
);
