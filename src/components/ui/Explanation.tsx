import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { layoutStyles } from './layoutStyles';
import { MathText } from './MathText';
import { StepList } from './StepList';
import { TextButton } from './TextButton';

interface ExplanationProps {
  reason: string;
  steps: readonly string[] | undefined;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  /** Shown beside "Show steps". */
  action?: ReactNode;
}

/** The last row of a `RowPanel`: the one-line reason, which "Show steps" replaces with `steps`. */
export function Explanation(props: ExplanationProps) {
  const { reason, steps, isExpanded, onExpandedChange, action } = props;
  // The steps appear before the focused button, where a screen reader would not reach them next.
  useAnnouncement(isExpanded ? steps?.join(' ') : undefined);

  if (!steps) return <MathText>{reason}</MathText>;
  return (
    <>
      {isExpanded ? <StepList steps={steps} /> : <MathText>{reason}</MathText>}
      <View style={[layoutStyles.splitRow, styles.actions]}>
        <TextButton
          label={isExpanded ? 'Hide steps' : 'Show steps'}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
        />
        {action}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons' own height replaces the row's bottom padding.
  actions: { marginBottom: -SPACE.sm },
});
