import Signature from 'lucide-react-native/icons/signature';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showFailure } from '@/api/failures';
import { SignaturePad } from '@/platform/SignaturePad';
import { Button } from '../Button';
import { FullScreenLayer } from '../overlay/FullScreenLayer';
import { Text } from '../Text';
import { PictureAnswer } from './PictureAnswer';

const PAD_SHAPE = { aspectRatio: 1.6 };

/** On a screen of its own, so that a stroke never scrolls the form. */
function Signing({ label, onSigned, onClose }) {
  const { t } = useTranslation('forms');
  const pad = useRef(null);
  const [drawn, setDrawn] = useState(false);

  function clear() {
    pad.current.clear();
    setDrawn(false);
  }
  const accept = () => pad.current.read('signature.png').then(onSigned).then(onClose, showFailure);

  const footer = (
    <View className="flex-row gap-2">
      <Button variant="secondary" size="large" className="grow" label={t('common:clear')} onPress={clear} />
      <Button size="large" className="grow-[2]" label={t('common:done')} disabled={!drawn} onPress={accept} />
    </View>
  );
  return (
    <FullScreenLayer title={label} footer={footer} onClose={onClose}>
      <View className="flex-1 justify-center gap-3 p-4">
        <View style={PAD_SHAPE} className="w-full shrink overflow-hidden rounded-card bg-ink">
          <SignaturePad ref={pad} label={t('fill.signHere')} onDraw={() => setDrawn(true)} />
        </View>
        <Text tone="muted" className="text-center">
          {t('fill.signHere')}
        </Text>
      </View>
    </FullScreenLayer>
  );
}

export function SignatureInput({ keepFile, ...input }) {
  const { t } = useTranslation('forms');
  const [signing, setSigning] = useState(false);
  const sign = { label: t('fill.addSignature'), icon: Signature, onPress: () => setSigning(true) };
  return (
    <>
      <PictureAnswer sources={[sign]} {...input} />
      {signing && (
        <Signing
          label={input.label}
          onSigned={async (file) => input.onChange(await keepFile(file))}
          onClose={() => setSigning(false)}
        />
      )}
    </>
  );
}
