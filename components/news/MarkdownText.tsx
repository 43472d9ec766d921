import { useMemo, type ReactNode } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import { Renderer, useMarkdown, type MarkedStyles } from 'react-native-marked';
import { FONT_FAMILIES, type Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useSharing } from '@/hooks/useSharing';

/** Loads no image and opens only web links. The base class already shows HTML as plain text. */
class RestrictedRenderer extends Renderer {
  constructor(
    private readonly openUrl: (url: string) => Promise<void>,
    private readonly textStyle: TextStyle | undefined,
  ) {
    super();
  }

  override link(children: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    if (!/^https?:\/\//i.test(href)) {
      return this.text(children, this.textStyle);
    }
    return (
      <Text key={this.getKey()} role="link" style={style} onPress={() => void this.openUrl(href)}>
        {children}
      </Text>
    );
  }

  override image(_uri: string, altText = ''): ReactNode {
    return this.text(altText, this.textStyle);
  }

  override linkImage(href: string, _imageUrl: string, altText = ''): ReactNode {
    return this.link(altText, href, this.textStyle);
  }
}

function buildStyles(palette: Palette): MarkedStyles {
  // The family carries the weight; the library's own fontWeight would make Android drop Lexend.
  const text: TextStyle = {
    fontFamily: FONT_FAMILIES.lexend400,
    fontWeight: 'normal',
    fontSize: 16,
    lineHeight: 24,
    color: palette.text,
  };
  const strong = { ...text, fontFamily: FONT_FAMILIES.lexend700 };
  const heading = {
    ...strong,
    fontSize: 20,
    lineHeight: 26,
    marginTop: 12,
    marginBottom: 4,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  const subheading = { ...heading, fontSize: 17 };
  return {
    text,
    strong,
    em: text,
    strikethrough: text,
    li: text,
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    link: { ...text, color: palette.info, fontStyle: 'normal', textDecorationLine: 'underline' },
    blockquote: {
      borderLeftWidth: 4,
      borderLeftColor: palette.accent,
      marginVertical: 8,
      opacity: 1,
    },
    code: { backgroundColor: palette.surfaceMuted },
    codeText: { color: palette.text },
    codespan: { color: palette.text, backgroundColor: palette.surfaceMuted },
    hr: { borderBottomColor: palette.border },
    table: { borderColor: palette.border },
  };
}

export function MarkdownText({ source }: { source: string }): ReactNode {
  const palette = usePalette();
  const styles = useMemo(() => buildStyles(palette), [palette]);
  const renderer = new RestrictedRenderer(useSharing().openUrl, styles.text);
  return <View>{useMarkdown(source, { styles, renderer })}</View>;
}
