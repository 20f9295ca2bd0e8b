import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { SessionWithItems } from './records';
import { listTypeSkills, type Skill } from './skills';
import { affectsSkills, findDueSince, type SkillStates } from './skillStates';

/** When the first of `skills` is due. Undefined if none is scheduled. */
function describeNextDueDate(skills: readonly Skill[], today: string): string | undefined {
  const dayCounts = skills.flatMap(({ state }) => {
    if (state?.kind !== 'scheduled') return [];
    if (findDueSince(state, today)) return 0;
    return differenceInCalendarDays(parseISO(state.dueDate), parseISO(today));
  });
  if (dayCounts.length === 0) return undefined;

  const dayCount = Math.min(...dayCounts);
  if (dayCount === 0) return 'comes back today';
  return dayCount === 1 ? 'comes back tomorrow' : `comes back in ${dayCount} days`;
}

/**
 * When the missed skills of `typeId` come back. After practice it covers every skill that was asked,
 * and says if they are solid. `skillStates` includes the session; `today` is from `getLocalDate`.
 */
export function describeAskedSkills(
  { session, items }: SessionWithItems,
  typeId: string,
  skillStates: SkillStates,
  today: string,
): string | undefined {
  if (!affectsSkills(session)) return undefined;
  const coveredItems = items.filter((item) => session.mode === 'practice' || !item.isCorrect);
  const skills = listTypeSkills(skillStates, session, typeId).filter(({ templateId }) =>
    coveredItems.some((item) => item.templateId === templateId),
  );
  const areMastered = skills.length > 0 && skills.every(({ status }) => status === 'mastered');
  if (areMastered) {
    return skills.length === 1 ? 'this skill is solid' : 'these skills are solid';
  }
  return describeNextDueDate(skills, today);
}
