import { fireEvent } from 'expo-router/testing-library';

import { toSpokenMath } from '../../src/utils/speech';
import { advanceClock, pressButton } from '../support/app';
import { listFocusedNames, listHostElements } from '../support/device';
import { getSessionState } from '../support/player';
import { launchGame } from '../support/scenarios';

const SPEECH_DELAY_MS = 200;

test('focus moves to the End confirmation, and not behind it', async () => {
  await launchGame('percentage');
  await pressButton('End');
  fireEvent(listHostElements('Modal')[0], 'show');
  await advanceClock(SPEECH_DELAY_MS);

  expect(listFocusedNames()).toEqual(['End this session?']);
});

test('focus returns to the prompt when a sheet closes', async () => {
  await launchGame('percentage', { switches: ['Calculator'] });
  await pressButton('Calculator');
  await advanceClock(SPEECH_DELAY_MS);
  await pressButton('Close');
  await advanceClock(SPEECH_DELAY_MS);

  expect(listFocusedNames().at(-1)).toBe(toSpokenMath(getSessionState().question.prompt));
});
