import { ThemedText, type ThemedTextProps } from './ThemedText';

export function Overline(props: Omit<ThemedTextProps, 'variant'>) {
  return <ThemedText variant="overline" color="textSecondary" {...props} />;
}
