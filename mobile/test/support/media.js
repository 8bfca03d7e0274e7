import { File, Paths } from 'expo-file-system';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// Stand-ins for a phone's bitmaps, signature pad and multipart bodies, over jest-expo's in-memory file system.

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

let filesWritten = 0;

/** Puts a file into the device's cache, by default a picture of one pixel, and returns its address. */
export function deviceFile(bytes = Buffer.from(PNG_BASE64, 'base64')) {
  const file = new File(Paths.cache, `file-${(filesWritten += 1)}`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

function manipulate() {
  let size = { width: 4000, height: 3000 };
  const context = {
    resize({ width }) {
      size = { width, height: width * 0.75 };
      return context;
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async () => ({ ...size, uri: deviceFile() }),
      release() {},
    }),
    release() {},
  };
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};

export function SignatureCanvas({ ref, onOK, onEnd }) {
  useImperativeHandle(ref, () => ({ readSignature: () => onOK(`data:image/png;base64,${PNG_BASE64}`) }));
  return <View testID="signature-canvas" onEnd={onEnd} />;
}

/** A phone reads a part's `uri` from its disk when it sends, and percent-encodes the file's name. */
export class PhoneFormData {
  parts = [];
  [Symbol.toStringTag] = 'FormData';

  append(field, { uri, name, type }) {
    const { File: NodeFile } = require('node:buffer');
    this.parts.push([
      field,
      new NodeFile([Buffer.from(new File(uri).bytesSync())], encodeURIComponent(name), { type }),
    ]);
  }

  entries() {
    return this.parts.values();
  }

  [Symbol.iterator]() {
    return this.entries();
  }
}
