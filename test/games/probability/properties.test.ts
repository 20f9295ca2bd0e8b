import { probabilityGame } from '../../../src/games/probability';
import { PROBABILITY_FORMATS } from '../../../src/games/types';
import { describeTemplateProperties } from '../../support/questionProperties';

for (const answerFormat of PROBABILITY_FORMATS) {
  describeTemplateProperties(probabilityGame, { answerFormat });
}
