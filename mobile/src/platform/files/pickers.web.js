import { fileOfBlob } from './blobs';

// A desk's browser ignores `capture`, and would offer the same dialog twice.
export const hasCamera = matchMedia('(pointer: coarse)').matches;

function choose(attributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...attributes });
  // Safari forgets an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files].map((file) => fileOfBlob(file, file.name)));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

export const takePhoto = () => choose({ accept: 'image/*', capture: 'environment' });

export const pickPhotos = (limit) => choose({ accept: 'image/*', multiple: limit > 1 });

export const pickDocuments = (limit) => choose({ multiple: limit > 1 });
