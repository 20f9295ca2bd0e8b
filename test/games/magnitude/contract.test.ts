import { magnitudeGame } from '../../../src/games/magnitude';
import { describeTemplateProperties } from '../../support/questionProperties';
import { describeNumericGame, describeTemplateContract } from '../../support/templateContract';

describeTemplateProperties(magnitudeGame);
describeTemplateContract('magnitude', 42);
describeNumericGame('magnitude');
