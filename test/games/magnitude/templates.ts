import { magnitudeGame } from '../../../src/games/magnitude';
import { listTemplates } from '../../../src/games/templates';

export const TEMPLATES = listTemplates(magnitudeGame.questionTypes);
export const TEMPLATE_IDS = TEMPLATES.map(({ id }) => id);

/** Lists a `[templateId, level]` pair for each level of each template. */
export function listTemplateLevels(templateIds) {
  return TEMPLATES.filter(({ id }) => templateIds.includes(id)).flatMap(({ id, levels }) =>
    levels.map((level) => [id, level]),
  );
}
