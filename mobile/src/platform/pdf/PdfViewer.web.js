import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { PdfPage } from './PdfPage';

const MAX_FIT_WIDTH = 900;
const SCROLLER = { position: 'absolute', inset: 0, overflow: 'auto' };
// Room for a desk browser's scroll bar.
const MARGIN = 16;

function usePdf(uri, onError) {
  const [opened, setOpened] = useState(null);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    let isWanted = true;
    let loading;
    async function open() {
      const { openPdf } = await import('./openPdf');
      if (!isWanted) return;
      loading = openPdf(uri);
      const pdf = await loading.promise;
      const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
      setOpened({ uri, pdf, shape: width / height });
    }
    open().catch((error) => isWanted && fail(error));
    return () => {
      isWanted = false;
      loading?.destroy();
    };
  }, [uri]);
  return opened?.uri === uri ? opened : null;
}

/** Drawn by pdf.js, because phone browsers show no PDF inside a page. `placeholder` stands in while it loads. */
export function PdfViewer({ uri, label, scale, placeholder, onError }) {
  const opened = usePdf(uri, onError);
  const [room, setRoom] = useState(0);
  const width = Math.min(room - MARGIN, MAX_FIT_WIDTH) * scale;
  const measure = ({ nativeEvent: { layout } }) => setRoom(layout.width);
  return (
    <View className="flex-1" onLayout={measure}>
      {opened && room ? (
        <div role="document" aria-label={label} tabIndex={0} dir="ltr" style={SCROLLER}>
          {Array.from({ length: opened.pdf.numPages }, (_, index) => (
            <PdfPage
              key={index}
              pdf={opened.pdf}
              shape={opened.shape}
              number={index + 1}
              width={width}
              onError={onError}
            />
          ))}
        </div>
      ) : (
        placeholder
      )}
    </View>
  );
}
