import { Children, type ReactNode } from 'react';

import { localizeText, type Notation, type TextKind } from '../../utils/notation';
import { hasNumberSeparator } from '../../utils/spokenNumbers';

function isText(node: ReactNode): node is string | number {
  return typeof node === 'string' || typeof node === 'number';
}

/** Leaves elements as they are, because each one converts its own text. */
export function localizeChildren(
  children: ReactNode,
  notation: Notation,
  kind?: TextKind,
): ReactNode {
  if (isText(children)) return localizeText(String(children), notation, kind);
  if (!Array.isArray(children)) return children;
  return Children.map(children, (child: ReactNode) => localizeChildren(child, notation, kind));
}

/** The text of `children`, if it has no nested element and a voice could misread one of its numbers. */
export function findAmbiguousText(children: ReactNode): string | undefined {
  const nodes = Array.isArray(children) ? Children.toArray(children) : [children];
  if (!nodes.every(isText)) return undefined;
  const text = nodes.join('');
  return hasNumberSeparator(text) ? text : undefined;
}
