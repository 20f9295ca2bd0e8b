import { sampleInteger, type RandomSource } from '../random';

const SETTING_COUNT = 3;

/** Alternative stories for the same numbers. */
export type SettingVariants<Setting> = readonly [Setting, Setting, Setting];

export interface StoryParameters {
  presentation: { settingIndex: number };
}

export function sampleSetting(randomSource: RandomSource): StoryParameters['presentation'] {
  return { settingIndex: sampleInteger(randomSource, 0, SETTING_COUNT - 1) };
}
