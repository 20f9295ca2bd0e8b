import type { Lesson } from '../../lesson';
import { THOUSAND } from '../scales';
import { mixedUnitSumTemplate } from '../unitAlignment/mixedUnitSum';
import { reportTotalTemplate } from '../unitAlignment/reportTotal';
import { squaredUnitTemplate } from '../unitAlignment/squaredUnit';

export const UNIT_LESSONS: readonly Lesson[] = [
  {
    id: 'metricUnits',
    title: 'Aligning units',
    summary: 'Convert to one unit before you calculate.',
    ideaMarkdown: `Before you add, subtract or divide two amounts, put them in the same unit.

- 1 km is 1,000 m
- 1 m is 100 cm, or 1,000 mm
- 1 cm is 10 mm
- 1 kg is 1,000 g
- 1 g is 1,000 mg
- 1 L is 1,000 mL`,
    buildExample: () =>
      mixedUnitSumTemplate.buildContent({ largeAmount: 2.5, smallAmount: 40, unitIndex: 2 }),
    reasonMarkdown: `## Why smaller units multiply

The amount stays the same, so it takes more small units to make it. Going to a smaller unit, **multiply**. Going to a larger one, **divide**.

## The usual trap

It is easy to forget the labels. 2.5 kg plus 40 g is not 42.5. Check which unit the question asks for, too.`,
  },
  {
    id: 'reportScales',
    title: 'Tables with a scale note',
    summary: '“In thousands” is a unit too.',
    ideaMarkdown: `A report saves space with a note such as “in thousands”. In that table, 4,500 stands for:

> 4,500 × 1,000 = 4.5 million

Read the note first. If each row has its own scale, put them in one before you subtract or divide.`,
    buildExample: () =>
      reportTotalTemplate.buildContent({
        entries: [1400, 850],
        scale: THOUSAND,
        presentation: { settingIndex: 0, otherEntries: [600], rowOrder: [0, 1, 2] },
      }),
    reasonMarkdown: `## Why it works

The note multiplies every entry by the same amount, so you can add the entries first and apply it once.

## The usual trap

Different scales do not cancel. $36 million shared by 90 thousand people is 36,000 ÷ 90 = $400 each, not 36 ÷ 90.`,
  },
  {
    id: 'areaAndVolume',
    title: 'Areas and volumes',
    summary: 'Convert once for each direction.',
    ideaMarkdown: `A square metre is 100 cm long and 100 cm wide, so the factor counts twice.

> 1 m² is 10,000 cm²

A volume has three directions. Put all three sides in cm, and multiply them. A litre fills a 10 cm cube: 10 × 10 × 10 = 1,000 cm³.`,
    buildExample: () => squaredUnitTemplate.buildContent({ area: 0.35, unitIndex: 1 }),
    reasonMarkdown: `## The usual trap

Multiplying by 100 once counts a single row of small squares. A square metre has 100 such rows.`,
  },
];
