import { File, Paths } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { colors } from '@/theme/tokens';
import { newId } from './ids';

// The library's page comes with a frame and buttons of its own, in English.
const BARE_PAGE = `body, html, .m-signature-pad { width: 100%; height: 100%; margin: 0; border: 0; box-shadow: none }
  .m-signature-pad--body { inset: 0; border: 0 } .m-signature-pad--footer { display: none }`;

// Sizing its canvas wipes the paper colour, which would leave dark ink on nothing: unreadable on a dark card.
const KEEP_PAPER = `new ResizeObserver(() => signaturePad.isEmpty() && signaturePad.clear()).observe(canvas); true`;

function fileOf(dataUrl, name) {
  const file = new File(Paths.cache, `${newId()}.png`);
  file.write(dataUrl.split(',')[1], { encoding: 'base64' });
  return { uri: file.uri, name, mime: 'image/png', sizeBytes: file.size };
}

/** Fills its parent. Its ref has `clear()`, and `read(name)`, which resolves to a picked file. */
export function SignaturePad({ ref, label, onDraw }) {
  const canvas = useRef(null);
  const reading = useRef(null);
  useImperativeHandle(ref, () => ({
    clear: () => canvas.current.clearSignature(),
    read: (name) =>
      new Promise((resolve, reject) => {
        reading.current = { resolve, reject };
        canvas.current.readSignature();
      }).then((dataUrl) => fileOf(dataUrl, name)),
  }));
  return (
    <SignatureCanvas
      ref={canvas}
      onEnd={onDraw}
      onOK={(dataUrl) => reading.current.resolve(dataUrl)}
      // iOS may discard the page, and the strokes with it, while the app is in the background.
      onEmpty={() => reading.current.reject(new Error('The signature pad is empty'))}
      penColor={colors.page}
      backgroundColor={colors.ink}
      webStyle={BARE_PAGE}
      webviewProps={{ accessibilityLabel: label, injectedJavaScript: KEEP_PAPER }}
    />
  );
}
