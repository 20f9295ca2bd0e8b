import { probabilityGame } from '../../../src/games/probability';
import { PROBABILITY_FORMATS } from '../../../src/games/types';
import {
  describeQuestionProperties,
  describeTemplateProperties,
} from '../../support/questionProperties';

for (const answerFormat of PROBABILITY_FORMATS) {
  describeQuestionProperties(probabilityGame, { answerFormat });
  describeTemplateProperties(probabilityGame, { answerFormat });
}
