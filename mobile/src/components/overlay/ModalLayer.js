import { Modal } from 'react-native';
import { useMayPresent } from '@/platform/presenting';
import { SubmitContext } from '@/context/SubmitContext';
import { useFocusReturn } from '@/platform/keyboard';
import { Direction } from '../Direction';

/** A see-through layer over the whole window. It holds the focus, and closes on Escape or Android's back. */
export function ModalLayer({ label, onClose, children }) {
  useFocusReturn();
  return (
    <Modal
      visible={useMayPresent()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <SubmitContext value={undefined}>
        <Direction>{children}</Direction>
      </SubmitContext>
    </Modal>
  );
}
