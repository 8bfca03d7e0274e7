import { Modal } from 'react-native';
import { Direction } from '../Direction';

/** A see-through layer over the whole window. It holds the focus, and closes on Escape or Android's back. */
export function ModalLayer({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Direction>{children}</Direction>
    </Modal>
  );
}
