import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { colors } from '@/theme/tokens';

// Safari on phones refuses much larger canvases.
const MAX_PIXELS = 8_000_000;
const MIN_DENSITY = 2;

function useIsNearView(element) {
  const [isNear, setIsNear] = useState(false);
  useEffect(() => {
    const options = { root: element.current.parentElement, rootMargin: '100%' };
    const observer = new IntersectionObserver((entries) => setIsNear(entries.at(-1).isIntersecting), options);
    observer.observe(element.current);
    return () => observer.disconnect();
  }, [element]);
  return isNear;
}

function draw(page, canvas, cssWidth) {
  const { width, height } = page.getViewport({ scale: 1 });
  const sharp = (cssWidth * Math.max(window.devicePixelRatio, MIN_DENSITY)) / width;
  const viewport = page.getViewport({ scale: Math.min(sharp, Math.sqrt(MAX_PIXELS / (width * height))) });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  return page.render({ canvas, viewport });
}

/** The canvas holds the page's text too, for screen readers. */
function Drawing({ pdf, number, width, onShape, onError }) {
  const canvas = useRef(null);
  const [text, setText] = useState('');
  const tellShape = useEffectEvent(onShape);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    // React empties the ref before it runs the clean-up below.
    const surface = canvas.current;
    let isWanted = true;
    let page;
    let rendering;
    async function show() {
      page = await pdf.getPage(number);
      if (!isWanted) return;
      rendering = draw(page, surface, width);
      tellShape(surface.width / surface.height);
      const [{ items }] = await Promise.all([page.getTextContent(), rendering.promise]);
      setText(items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''));
    }
    show().catch((error) => isWanted && fail(error));
    return () => {
      isWanted = false;
      rendering?.cancel();
      page?.cleanup();
    };
  }, [pdf, number, width]);

  return (
    <canvas ref={canvas} style={{ display: 'block', width: '100%', height: '100%' }}>
      {text}
    </canvas>
  );
}

/** Keeps a page's place, and draws it only while it is near the view, so that a long PDF costs little memory. */
export function PdfPage({ shape: assumedShape, ...props }) {
  const box = useRef(null);
  const isNear = useIsNearView(box);
  const [shape, setShape] = useState(assumedShape);
  const { width } = props;
  return (
    <div ref={box} style={{ width, height: width / shape, margin: '0 auto 8px', background: colors.card }}>
      {isNear && <Drawing {...props} onShape={setShape} />}
    </div>
  );
}
