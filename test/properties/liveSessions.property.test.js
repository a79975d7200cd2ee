import fc from 'fast-check';
import { createSequenceArbitrary } from './createSequenceArbitrary';
import { runSequence } from './runSequence';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 300);
const TIMEOUT_MS = 60000 + RUN_COUNT * 1000;

// With one seed for all, the three would run nearly the same steps.
it.each([
  ['Interpreter', ['interpreter'], SEED],
  ['Conversation', ['conversation'], SEED + 1000],
  ['alternating', ['interpreter', 'conversation'], SEED + 2000],
])(
  'keeps every invariant through random %s sessions',
  async (_, modes, seed) => {
    const sequences = createSequenceArbitrary(modes);
    const property = fc.asyncProperty(sequences, runSequence);
    await fc.assert(property, { seed, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);
