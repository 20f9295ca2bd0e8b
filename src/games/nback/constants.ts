export const MATCH_CHOICE = 'Match';
export const NO_MATCH_CHOICE = 'No match';
export const DEFAULT_STEPS_BACK = 1;
export const DEFAULT_TRIAL_COUNT = 20;
