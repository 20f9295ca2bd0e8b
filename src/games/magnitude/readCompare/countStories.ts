import { getElement } from '../../../utils/arrays';
import { getLeadingExponent } from '../decimals';
import { getGroupScale, SCALE_STEP } from '../scales';
import type { SettingVariants } from '../settings';

/** One entry per scale, from thousands to billions. */
const SETTINGS_BY_SCALE: readonly SettingVariants<(count: string) => string>[] = [
  [
    (count) => `A district has ${count} residents.`,
    (count) => `A podcast has ${count} listeners.`,
    (count) => `A petition has ${count} signatures.`,
  ],
  [
    (count) => `A video has ${count} views.`,
    (count) => `A factory made ${count} bolts last year.`,
    (count) => `A railway sold ${count} tickets last year.`,
  ],
  [
    (count) => `An app sent ${count} messages last year.`,
    (count) => `A forest has ${count} trees.`,
    (count) => `A reservoir holds ${count} litres.`,
  ],
];

/** A sentence that suits the size of `value`, which is from 10³ to under 10¹² and is written as `text`. */
export function describeCount(value: number, text: string, settingIndex: number): string {
  const scaleIndex = getGroupScale(getLeadingExponent(value)) / SCALE_STEP - 1;
  return getElement(getElement(SETTINGS_BY_SCALE, scaleIndex), settingIndex)(text);
}
