import { toSpokenMath } from '../../utils/speech';
import { ThemedText, type ThemedTextProps } from './ThemedText';

/** Text whose fractions, powers and operators a screen reader speaks as words. */
export function MathText(props: ThemedTextProps & { children: string }) {
  return <ThemedText aria-label={toSpokenMath(props.children)} {...props} />;
}
