import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

/** A minor action inside a panel. */
export function TextButton({
  label,
  ...touchableProps
}: Omit<TouchableProps, 'children'> & { label: string }) {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <ThemedText variant="label" color="accent">
        {label}
      </ThemedText>
    </Touchable>
  );
}
