import { render, screen } from '@testing-library/react-native';
import Svg, { TSpan } from 'react-native-svg';

import { FigureLabel } from '../../src/components/figures/FigureLabel';
import { ThemedText } from '../../src/components/ui/ThemedText';
import { ThemeContext } from '../../src/hooks/useTheme';
import { CANONICAL_NOTATION } from '../../src/utils/notation';

const THEME = { colors: { text: 'black', accent: 'green' }, notation: CANONICAL_NOTATION };

function renderThemed(element) {
  return render(<ThemeContext value={THEME}>{element}</ThemeContext>);
}

test('text joins an ordinary minus to its base and its exponent', async () => {
  await renderThemed(<ThemedText testID="text">{['Is it ', '10⁻³?']}</ThemedText>);

  expect(screen.getByTestId('text')).toHaveTextContent('Is it 10\u2060−\u2060\u00a0\u00a0³?', {
    normalizer: (text) => text,
  });
});

test('the raised minus has the colour of its text', async () => {
  await renderThemed(<ThemedText color="accent">10⁻³</ThemedText>);

  expect(screen.getByText('−', { includeHiddenElements: true })).toHaveStyle({ color: 'green' });
});

test('a figure label raises the minus and returns to its baseline', async () => {
  await renderThemed(
    <Svg>
      <FigureLabel x={0} y={0}>
        10⁻³
      </FigureLabel>
    </Svg>,
  );
  const [sign, exponent] = screen.UNSAFE_getAllByType(TSpan).filter(({ props }) => props.dy);

  expect([sign.props.children, exponent.props.children]).toEqual(['−', '³']);
  expect(sign.props.dy).toBeLessThan(0);
  expect(exponent.props.dy).toBe(-sign.props.dy);
});
