import Pdf from 'react-native-pdf';
import { colors } from '@/theme/tokens';

const FILL = { flex: 1, backgroundColor: colors.page };
const FIT_WIDTH = 0;

/** The pages of a PDF on the device, one below the other. At a `scale` of 1 they fill the width. */
export function PdfViewer({ uri, label, scale, onError }) {
  return (
    <Pdf
      source={{ uri }}
      accessibilityLabel={label}
      scale={scale}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onError={onError}
      style={FILL}
    />
  );
}
