import { useMemo } from 'react';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import type { Palette } from '../theme/palettes';
import { usePalette } from '../theme/PaletteScope';
import { Text } from './Text';

// A review can steer a model into writing an address, so nothing here is fetched or opened.
const rules: RenderRules = {
  image: () => null,
  blocklink: () => null,
  link: (_, children) => children,
  text: (node, _, parents) => {
    const isBold = parents.some(({ type }) => /^(strong|th|heading\d)$/.test(type));
    return (
      <Text key={node.key} weight={isBold ? 'bold' : undefined}>
        {/* Markdown does not close bold between Japanese punctuation and a letter. */}
        {node.content.replaceAll('**', '')}
      </Text>
    );
  },
  textgroup: (node, children) => (
    <Text key={node.key} selectable className="shrink">
      {children}
    </Text>
  ),
};

function stylesIn({ strong, muted, sunken, rule }: Palette) {
  const well = { color: strong, backgroundColor: sunken, borderColor: rule };
  const marker = { color: muted, fontSize: 15, lineHeight: 22, marginLeft: 2, marginRight: 8 };
  return {
    body: { gap: 10 },
    paragraph: { marginTop: 0, marginBottom: 0 },
    bullet_list: { gap: 4 },
    ordered_list: { gap: 4 },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    blockquote: well,
    code_inline: { ...well, padding: 0 },
    code_block: well,
    fence: well,
    hr: { backgroundColor: rule },
    table: { borderColor: rule },
    tr: { borderColor: rule },
  };
}

/** Markdown in the app's type and colours, without images or links. */
export function Prose({ children }: { children: string }) {
  const palette = usePalette();
  const styles = useMemo(() => stylesIn(palette), [palette]);
  return (
    <Markdown rules={rules} style={styles}>
      {children}
    </Markdown>
  );
}
