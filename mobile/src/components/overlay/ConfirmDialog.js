import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { currentQuestion } from '@/utils/confirm';
import { useSignal } from '@/utils/signal';
import { Button } from '../Button';
import { Text } from '../Text';
import { ModalLayer } from './ModalLayer';

export function ConfirmDialog() {
  const { t } = useTranslation();
  const question = useSignal(currentQuestion);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <ModalLayer label={title} onClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-scrim px-4 py-16">
        <View className="w-full max-w-sm shrink gap-5 rounded-sheet border border-line bg-sheet p-5">
          <ScrollView contentContainerClassName="gap-2">
            <Text variant="heading" className="text-center">
              {title}
            </Text>
            {message ? (
              <Text tone="muted" className="text-center">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <View className="flex-row flex-wrap gap-3">
            <Button
              variant="secondary"
              label={cancelLabel ?? t('cancel')}
              onPress={() => answer(false)}
              className="min-w-[45%] grow"
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel ?? t('confirm')}
              onPress={() => answer(true)}
              className="min-w-[45%] grow"
            />
          </View>
        </View>
      </View>
    </ModalLayer>
  );
}
