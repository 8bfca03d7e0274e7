import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRightToLeft } from '#domain/languages.js';
import { useUpload } from '@/api/files';
import { Card } from '@/components/Card';
import { Field } from '@/components/fields/Field';
import { formField } from '@/components/fields/formField';
import { TextField } from '@/components/fields/TextField';
import { usePickFile } from '@/components/files/usePickFile';
import { FilterChips } from '@/components/FilterChips';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { ArticleBody } from './ArticleBody';
import { insertImage, insertLink, toggleMark, togglePrefix } from './markdownEdits';

const TOOLS = {
  bold: [Bold, toggleMark('**')],
  italic: [Italic, toggleMark('_')],
  heading: [Heading, togglePrefix(() => '## ')],
  bullets: [List, togglePrefix(() => '- ')],
  numbers: [ListOrdered, togglePrefix((index) => `${index + 1}. `)],
};

/** The style of an input for text in `language`, which may run the other way than the interface. */
export const typingIn = (language) =>
  isRightToLeft(language)
    ? { writingDirection: 'rtl', textAlign: 'right' }
    : { writingDirection: 'ltr', textAlign: 'left' };

/** Markdown with a toolbar and a preview. `images` describes the pictures that it shows already. */
export const MarkdownField = formField(function MarkdownField({
  label,
  value,
  onChange,
  error,
  language,
  images = [],
}) {
  const { t } = useTranslation('news');
  const [mode, setMode] = useState('write');
  const [uploaded, setUploaded] = useState([]);
  // Set for one render after a tool was used. Held for longer, it would fight the keyboard.
  const [movedTo, setMovedTo] = useState();
  const input = useRef();
  const current = useRef({ start: value.length, end: value.length });
  useEffect(() => {
    current.current.text = value;
  }, [value]);

  function apply(edit) {
    const { text, ...selection } = edit(current.current);
    current.current = { text, ...selection };
    onChange(text);
    setMovedTo(selection);
    input.current?.focus();
  }

  const upload = useUpload();
  const { photos } = usePickFile({
    async onPicked([file]) {
      const picture = await upload(file);
      setUploaded((others) => [...others, picture]);
      apply(insertImage(picture.url));
    },
  });

  const modes = ['write', 'preview'].map((name) => ({ value: name, label: t(`editor.${name}`) }));
  return (
    <Field error={error} className="gap-0">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        <FilterChips label={label} options={modes} value={mode} onChange={setMode} />
      </View>
      {mode === 'preview' ? (
        <Card className="min-h-64">
          <ArticleBody body={value} language={language} images={[...images, ...uploaded]} />
        </Card>
      ) : (
        <View>
          <View role="toolbar" className="flex-row flex-wrap">
            {Object.entries(TOOLS).map(([name, [icon, edit]]) => (
              <IconButton
                key={name}
                icon={icon}
                tone="muted"
                label={t(`editor.${name}`)}
                onPress={() => apply(edit)}
              />
            ))}
            <IconButton
              icon={Link}
              tone="muted"
              label={t('editor.link')}
              onPress={() => apply(insertLink(t('editor.link')))}
            />
            <IconButton icon={ImagePlus} tone="muted" label={t('editor.picture')} onPress={photos.onPress} />
          </View>
          <TextField
            hideLabel
            multiline
            label={label}
            value={value}
            onChange={(text) => {
              setMovedTo(undefined);
              onChange(text);
            }}
            inputRef={input}
            selection={movedTo}
            onSelectionChange={({ nativeEvent }) => {
              Object.assign(current.current, nativeEvent.selection);
              setMovedTo(undefined);
            }}
            style={typingIn(language)}
            inputClassName="min-h-56 leading-6 web:[field-sizing:content]"
          />
        </View>
      )}
    </Field>
  );
});
