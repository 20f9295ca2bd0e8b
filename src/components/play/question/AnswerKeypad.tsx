import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../../constants/theme';
import { gradeAnswer } from '../../../games/grading';
import { getSymbolKeys } from '../../../games/keypadLayout';
import type { TypedAnswerSpec } from '../../../games/types';
import { useDispatchEvent, useSessionState } from '../../../hooks/useStores';
import { ActionKey } from '../../ui/ActionButton';
import { KeyGrid } from '../../ui/KeyGrid';
import { DigitKeys } from './DigitKeys';

function SubmitButton() {
  const dispatchEvent = useDispatchEvent();
  const isInvalid = useSessionState(
    ({ question, input }) => gradeAnswer(question.answer, input) === 'invalid',
  );
  return (
    <ActionKey
      label="Submit"
      isDisabled={isInvalid}
      startsTapGuard
      style={styles.submit}
      onPress={() => dispatchEvent({ type: 'submit' })}
    />
  );
}

/** `children` go between the keys and Submit. */
export function AnswerKeypad({
  answer,
  children,
}: {
  answer: TypedAnswerSpec;
  children?: ReactNode;
}) {
  const dispatchEvent = useDispatchEvent();
  const { topRow, cornerKey } = getSymbolKeys(answer);

  function handleKeyPress(key: string) {
    dispatchEvent(
      key === 'backspace' ? { type: 'deleteCharacter' } : { type: 'typeCharacter', character: key },
    );
  }

  return (
    <>
      {topRow.length > 0 && <KeyGrid rows={[topRow]} isShort onKeyPress={handleKeyPress} />}
      <DigitKeys cornerKey={cornerKey} onKeyPress={handleKeyPress} />
      {children}
      <SubmitButton />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: SPACE.xs },
});
