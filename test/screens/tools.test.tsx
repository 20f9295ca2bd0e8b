import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { DivideIcon, PlusIcon } from '../../src/components/ui/icons';
import { findLesson } from '../../src/games/guides';
import { formatNumber } from '../../src/utils/numberFormat';
import { pressButton } from '../support/app';
import { listFormulaKeys } from '../support/calculatorKeys';
import { listHostElements, triggerSystemBack } from '../support/device';
import { answerQuestions, getSessionState, typeCharacters } from '../support/player';
import { findSeed, launchGame } from '../support/scenarios';

function listButtonNames(name) {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

function launchQuestionType(gameId, questionType, setup = {}) {
  const seed = findSeed(gameId, 1, ({ type }) => type === questionType);
  return launchGame(gameId, { seed, ...setup });
}

test.each([
  ['percentage', 'rate', [], []],
  ['percentage', 'rate', ['Calculator'], ['Calculator']],
  ['probability', 'combination', [], ['Guide']],
  ['probability', 'combination', ['Calculation support'], ['Guide', 'Calculation support']],
  ['probability', 'exactChance', ['Calculation support'], []],
])('%s %s with the switches %j offers %j', async (gameId, questionType, switches, expected) => {
  await launchQuestionType(gameId, questionType, { switches });

  expect(listButtonNames(/^(Calculat|Guide)/)).toEqual(expected);
});

test.each([
  ['Fraction', ['Fraction bar']],
  ['Percent', ['Decimal point', 'Percent']],
  ['Either', ['Decimal point', 'Fraction bar', 'Percent']],
])('the keypad for the %s format adds only %j', async (format, expectedKeys) => {
  await launchQuestionType('probability', 'exactChance', { choices: [`Answer format: ${format}`] });

  const symbolKeys = listButtonNames(/^(Decimal point|Fraction bar|Percent|e,|Negative)/);
  expect(symbolKeys.sort()).toEqual(expectedKeys);
});

describe('the calculator sheet', () => {
  beforeEach(async () => {
    await launchGame('percentage', { switches: ['Calculator'] });
    await pressButton('Calculator');
  });

  test('leaves the prompt and the answer field on screen', () => {
    expect(screen.getByText(getSessionState().question.prompt)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter your answer' })).toBeOnTheScreen();
  });

  test('is not a Modal, which would pause play on Android', () => {
    expect(listHostElements('Modal')).toHaveLength(0);
  });

  test.each([
    ['.1+.2=', '0.3'],
    ['−5+2=', '−3'],
    ['7×6×5÷(3×2×1)=', '35'],
    ['1÷0=', 'You cannot divide by zero.'],
  ])('%s shows %j', async (keys, expectedText) => {
    await typeCharacters(keys);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Divided by', DivideIcon],
    ['Plus', PlusIcon],
  ])('%s has its own icon of at least 20 pt', (name, icon) => {
    const key = screen.getByRole('button', { name });

    expect(within(key).UNSAFE_getByType(icon).props.size).toBeGreaterThanOrEqual(20);
  });

  test('keeps its value while closed, until the next question', async () => {
    await typeCharacters('6×7');
    await pressButton('Close');
    await pressButton('Calculator');
    expect(screen.getByText('6 × 7')).toBeOnTheScreen();

    await pressButton('Enter your answer');
    await answerQuestions(1);
    await pressButton('Calculator');
    expect(screen.queryByText('6 × 7')).toBeNull();
  });
});

test.each([
  ['a factorial', /!/],
  ['brackets', /\(/],
  ['a power', /[²³⁴-⁹]/],
])('keying a support formula with %s shows the answer', async (_name, pattern) => {
  // An answer of two or more digits cannot be confused with a key.
  const seed = findSeed(
    'probability',
    2,
    ({ supportFormula = '', answer }) => pattern.test(supportFormula) && answer.value.length > 1,
  );
  await launchGame('probability', {
    seed,
    choices: ['Level: 2'],
    switches: ['Calculation support'],
  });
  const { supportFormula, answer } = getSessionState().question;
  await pressButton('Calculation support');

  for (const keys of listFormulaKeys(supportFormula)) {
    await pressButton('Clear');
    await typeCharacters(`${keys}=`);
    expect(screen.getByText(formatNumber(answer.value))).toBeOnTheScreen();
  }
});

describe('a combination question', () => {
  beforeEach(() =>
    launchQuestionType('probability', 'combination', { switches: ['Calculation support'] }),
  );

  test('the guide sheet shows the lesson and keeps the typed input', async () => {
    await typeCharacters('3');
    await pressButton('Guide');
    const { title } = findLesson('probability', getSessionState().question.lessonId);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

    await pressButton('Close');
    expect(screen.getByLabelText('Your answer: 3')).toBeOnTheScreen();
  });

  test('the support sheet shows the formula, and its calculator fills no answer', async () => {
    await pressButton('Calculation support');
    expect(screen.getByText(getSessionState().question.supportFormula)).toBeOnTheScreen();

    await typeCharacters('6×7=');
    await pressButton('Close');
    expect(screen.getByLabelText('Your answer: empty')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test.each(['Guide', 'Calculation support'])('Back closes only the %s sheet', async (name) => {
      await pressButton(name);
      await triggerSystemBack();

      expect(screen.queryByText('End this session?')).toBeNull();
      expect(listButtonNames(/^(Close|Submit)$/)).toEqual(['Submit']);
    });

    test('Back asks to end the session once the sheet is closed', async () => {
      await pressButton('Guide');
      await triggerSystemBack();
      await triggerSystemBack();

      expect(screen.getByText('End this session?')).toBeOnTheScreen();
    });
  } else {
    test("VoiceOver's escape gesture closes a sheet", async () => {
      await pressButton('Calculation support');
      fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityEscape');

      expect(listButtonNames(/^(Close|Submit)$/)).toEqual(['Submit']);
    });
  }

  test('Pause hides the support formula', async () => {
    await pressButton('Calculation support');
    await pressButton('Pause');

    expect(screen.queryByText(getSessionState().question.supportFormula)).toBeNull();
  });
});
