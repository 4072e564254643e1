import { createElement, useEffect, useRef, type ReactNode } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** React Native's own mock of `Modal` never calls `onDismiss`. This one does on iOS, as the platform does. */
export default function FakeModal(props: ModalProps): ReactNode {
  const { visible = true, onDismiss } = props;
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) {
      onDismiss?.();
    }
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return visible ? createElement('Modal', props) : null;
}
