import { getElement } from '../../utils/arrays';
import type { Amounts } from './amounts';

/** The quantities that are plausible in a setting. All bounds are inclusive. */
export interface SettingRanges {
  baseRange: readonly [min: number, max: number, step: number];
  /** Limits every rate of the question. The default is no limit. */
  rateRange?: readonly [min: number, max: number];
}

export interface Setting<Values = Amounts> extends SettingRanges {
  buildPrompt(values: Values): string;
}

/** The capitalized names of a question's amounts, for its figure and steps. */
export interface PartNames {
  base: string;
  part: string;
}

export interface ChangeNames extends PartNames {
  /** The base after the part is added or subtracted. */
  result: string;
}

export interface NamedSetting<Names = ChangeNames, Values = Amounts> extends Setting<Values> {
  names: Names;
}

export interface SettingParameters {
  presentation: { settingIndex: number };
}

export function getSetting<T>(settings: readonly T[], { presentation }: SettingParameters): T {
  return getElement(settings, presentation.settingIndex);
}
