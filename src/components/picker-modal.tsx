import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { IconButton } from './icon-button';
import { ScreenHeader } from './screen-header';

type PickerModalProps = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet that is open while it is mounted. The screen below it keeps its focus and state. */
export function PickerModal({ title, subtitle, onClose, children }: PickerModalProps): ReactNode {
  const colors = useColors();
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window, with its own insets. */}
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <SafeAreaView aria-modal style={styles.fill}>
          <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.content}>
            <ScreenHeader title={title} subtitle={subtitle}>
              <IconButton label="Close" icon={X} isFilled onPress={onClose} />
            </ScreenHeader>
            {children}
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, paddingTop: SPACING.sm },
});
