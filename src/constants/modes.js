export const MODES = ['interpreter', 'conversation', 'translate'];
