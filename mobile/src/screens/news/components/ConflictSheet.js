import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ArticleBody } from './ArticleBody';

/** Shows the text that someone else saved meanwhile, and asks which one to go on with. Closing it decides nothing. */
export function ConflictSheet({ subtitle, text, language, images, onResolve, onClose }) {
  const { t } = useTranslation('news');
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('conflict.takeTheirs')}
        onPress={() => onResolve({ keepOwn: false })}
      />
      <Button label={t('conflict.keepMine')} onPress={() => onResolve({ keepOwn: true })} />
    </>
  );
  return (
    <Sheet visible tall title={t('conflict.title')} subtitle={subtitle} footer={footer} onClose={onClose}>
      <ScrollView focusable contentContainerClassName="gap-3 p-4">
        <Text variant="heading" language={language}>
          {text.title}
        </Text>
        <ArticleBody body={text.body} language={language} images={images} />
      </ScrollView>
    </Sheet>
  );
}
