export const MIN_SPEED = 0.5;
export const MAX_SPEED = 2;
export const SPEED_STEP = 0.05;

export const INPUT_MICS = ['phone', 'headset'];

/** The `output.type` values of a route that count as earphones. */
export const EARPHONE_OUTPUT_TYPES = ['wired', 'bluetooth'];

/** The `outputRoute` preferences of each live mode; the first is the default. */
export const OUTPUT_ROUTES_BY_MODE = {
  interpreter: ['automatic', 'bluetooth', 'wired'],
  conversation: ['speaker', 'automatic'],
};
