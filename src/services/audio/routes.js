import { EARPHONE_OUTPUT_TYPES } from '../../constants/audio';

export function isEarphoneOutput(output) {
  return EARPHONE_OUTPUT_TYPES.includes(output.type);
}

export function isSameOutput(first, second) {
  return first.type === second.type && first.name === second.name;
}

export const LOUDSPEAKER_ROUTE = {
  inputMic: 'phone',
  output: { type: 'speaker', name: '' },
};

/** Returns the route that a session with `settings` would get now. */
export function predictRoute(settings, currentRoute, availableRoutes) {
  if (settings.outputRoute === 'speaker') {
    return LOUDSPEAKER_ROUTE;
  }
  const isMicAvailable = availableRoutes.inputMics.includes(settings.inputMic);
  return {
    inputMic: isMicAvailable ? settings.inputMic : 'phone',
    output: currentRoute.output,
  };
}
