import { useImperativeHandle, useRef } from 'react';
import { colors } from '@/theme/tokens';
import { blobOfCanvas, fileOfBlob } from './files/blobs';

const SIZE = { width: 1200, height: 750 };
const PEN = { lineWidth: 7, lineCap: 'round', lineJoin: 'round', strokeStyle: colors.page };

function pointOf({ currentTarget, clientX, clientY }) {
  const box = currentTarget.getBoundingClientRect();
  return [((clientX - box.x) * SIZE.width) / box.width, ((clientY - box.y) * SIZE.height) / box.height];
}

export function SignaturePad({ ref, label, onDraw }) {
  const canvas = useRef(null);
  const last = useRef(null);
  const context = (settings) => Object.assign(canvas.current.getContext('2d'), settings);

  useImperativeHandle(ref, () => ({
    clear: () => context().reset(),
    async read(name) {
      // Paper goes under the ink, so that the picture shows on any ground.
      const paper = context({ globalCompositeOperation: 'destination-over', fillStyle: colors.ink });
      paper.fillRect(0, 0, SIZE.width, SIZE.height);
      return { ...fileOfBlob(await blobOfCanvas(canvas.current, 'image/png'), name), ...SIZE };
    },
  }));

  function draw(event) {
    if (!last.current) return;
    const pen = context({ ...PEN, globalCompositeOperation: 'source-over' });
    pen.beginPath();
    pen.moveTo(...last.current);
    last.current = pointOf(event);
    pen.lineTo(...last.current);
    pen.stroke();
    onDraw();
  }

  function begin(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    last.current = pointOf(event);
  }

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={label}
      {...SIZE}
      onPointerDown={begin}
      onPointerMove={draw}
      onLostPointerCapture={() => (last.current = null)}
      className="h-full w-full cursor-crosshair touch-none"
    />
  );
}
