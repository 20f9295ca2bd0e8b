import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';

import { FONT, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { toSpokenMath } from '../../utils/speech';
import { layoutStyles } from '../ui/layoutStyles';
import { localizeChildren } from '../ui/localizedChildren';
import { Panel, RowPanel } from '../ui/Panel';
import { ThemedText, type ThemedTextProps } from '../ui/ThemedText';

// The typographer would turn (r) into ®.
const MARKDOWN_PARSER = MarkdownIt({ typographer: false });

const TEXT_PROPS_BY_BLOCK: Record<string, ThemedTextProps> = {
  heading2: { role: 'heading', variant: 'button' },
  heading3: { role: 'heading', variant: 'overline', color: 'textSecondary' },
  blockquote: { variant: 'button', isCentered: true },
};

function extractText(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(extractText).join('') : node.content;
}

function renderHeading(node: ASTNode, children: ReactNode) {
  return (
    <View key={node.key} style={styles.heading}>
      {children}
    </View>
  );
}

/** Not a `ThemedText`, so that it inherits its block's size and colour. */
function StrongText({ children }: { children: ReactNode }) {
  const { notation } = useTheme();
  return <Text style={styles.strong}>{localizeChildren(children, notation)}</Text>;
}

const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: renderHeading,
  heading3: renderHeading,
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  blockquote: (node, children) => (
    <Panel key={node.key} isTinted>
      {children}
    </Panel>
  ),
  bullet_list: (node, children) => (
    <View key={node.key} style={layoutStyles.stack}>
      {children}
    </View>
  ),
  ordered_list: (node, children) => <RowPanel key={node.key}>{children}</RowPanel>,
  list_item: (node, children, [list]) => (
    <View key={node.key} style={styles.listItem}>
      <ThemedText aria-hidden variant="label" color="accent" isTabular>
        {list?.type === 'ordered_list' ? node.index + 1 : '•'}
      </ThemedText>
      <View style={layoutStyles.fill}>{children}</View>
    </View>
  ),
  textgroup: (node, children, ancestors) => {
    const blockProps = ancestors.map(({ type }) => TEXT_PROPS_BY_BLOCK[type]).find(Boolean);
    return (
      <ThemedText key={node.key} aria-label={toSpokenMath(extractText(node))} {...blockProps}>
        {children}
      </ThemedText>
    );
  },
  strong: (node, children) => <StrongText key={node.key}>{children}</StrongText>,
  text: (node) => node.content,
};

export function LessonMarkdown({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={MARKDOWN_PARSER} rules={RENDER_RULES}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.md },
  heading: { marginTop: SPACE.sm, marginBottom: -SPACE.xs },
  listItem: { flexDirection: 'row', gap: SPACE.md },
  strong: { fontFamily: FONT.semibold },
});
