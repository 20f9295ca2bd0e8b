import { useTheme } from '../../../hooks/useTheme';
import { KeyGrid } from '../../ui/KeyGrid';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface DigitKeysProps {
  /** The key to the left of 0. Null leaves that cell empty. */
  cornerKey: string | null;
  onKeyPress(key: string): void;
}

export function DigitKeys({ cornerKey, onKeyPress }: DigitKeysProps) {
  const { isCompact } = useTheme();
  return (
    <KeyGrid
      rows={[...DIGIT_ROWS, [cornerKey, '0', 'backspace']]}
      isShort={isCompact}
      onKeyPress={onKeyPress}
    />
  );
}
