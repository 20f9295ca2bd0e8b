import {
  describeNumericGame,
  describeSteps,
  describeTemplateContract,
} from '../../support/templateContract';

describeTemplateContract('probability', 52);
describeNumericGame('probability');
describeSteps('probability', { answerFormat: 'fraction' });
describeSteps('probability', { answerFormat: 'percent' });
