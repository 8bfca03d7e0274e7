import { createContext, memo, use, useState } from 'react';
import { Linking, Text as NativeText, ScrollView, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { fileIdOf } from '#domain/files.js';
import { markdown, parseMarkdown } from '#domain/news/markdown.js';
import { Direction } from '@/components/Direction';
import { AuthorizedImage } from '@/components/files/AuthorizedImage';
import { ImageViewer } from '@/components/files/ImageViewer';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/i18n/format';
import { MARKDOWN_STYLES } from './markdownStyles';

const ArticleContext = createContext();

function Picture({ src, alt }) {
  const { images = [] } = use(ArticleContext);
  const [open, setOpen] = useState(false);
  // Only this server describes pictures, so any other address stays text and is never fetched.
  const file = images.find(({ url }) => url === src);
  if (!file) return <Text tone="muted">{`![${alt}](${src})`}</Text>;
  const shape = { aspectRatio: Math.max(file.width / file.height, 0.6), maxWidth: file.width };
  return (
    <>
      <Touchable
        label={alt || file.name}
        onPress={() => setOpen(true)}
        style={shape}
        className="w-full overflow-hidden rounded-input bg-input"
      >
        <AuthorizedImage full file={file} contentFit="contain" />
      </Touchable>
      {open && <ImageViewer pictures={[file]} onClose={() => setOpen(false)} />}
    </>
  );
}

function Run(props) {
  return <Text language={use(ArticleContext).language} style={MARKDOWN_STYLES.textgroup} {...props} />;
}

const heading = (node, children) => (
  <View key={node.key} role="heading" aria-level={2} className="pt-2">
    {children}
  </View>
);

function link({ key, attributes: { href } }, children) {
  const opening = !fileIdOf(href) && { role: 'link', onPress: () => Linking.openURL(href).catch(() => {}) };
  return (
    <NativeText key={key} {...opening}>
      {children}
    </NativeText>
  );
}

// The library's own rule numbers no list that lies inside a bulleted one.
function listItem(node, children, [list]) {
  const marker =
    list.type === 'ordered_list' ? `${formatNumber((list.attributes.start ?? 1) + node.index)}.` : '•';
  return (
    <View key={node.key} className="flex-row gap-2">
      <Run tone="accent" weight="semibold" className="min-w-5 text-center">
        {marker}
      </Run>
      <View className="flex-1 gap-1.5">{children}</View>
    </View>
  );
}

const RULES = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  link,
  list_item: listItem,
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children) => (
    <Run key={node.key} selectable>
      {children}
    </Run>
  ),
  image: ({ key, attributes }) => <Picture key={key} {...attributes} />,
  table: (node, children) => (
    <ScrollView key={node.key} horizontal focusable contentContainerClassName="grow">
      <View className="grow overflow-hidden rounded-input border border-line">{children}</View>
    </ScrollView>
  ),
};

export const MarkdownView = memo(function MarkdownView({ body, language, images }) {
  if (!parseMarkdown(body)) return <Text language={language}>{body}</Text>;
  return (
    <ArticleContext value={{ language, images }}>
      <Direction language={language}>
        <Markdown markdownit={markdown} rules={RULES} style={MARKDOWN_STYLES} mergeStyle={false}>
          {body}
        </Markdown>
      </Direction>
    </ArticleContext>
  );
});
