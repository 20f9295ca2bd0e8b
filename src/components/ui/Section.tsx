import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from './layoutStyles';
import { Overline } from './Overline';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={layoutStyles.stack}>
      <Overline role="heading">{title}</Overline>
      {children}
    </View>
  );
}
