import { describeNumericGame, describeTemplateContract } from '../../../support/templateContract';

describeTemplateContract('probability', 52);
describeNumericGame('probability');
