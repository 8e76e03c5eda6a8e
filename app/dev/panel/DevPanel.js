import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../src/constants/theme';
import { BillingSection } from './BillingSection';
import { DemoSection } from './DemoSection';
import { PanelButton } from './PanelButton';
import { ServerSection } from './ServerSection';

/** Each section receives `{services, sessionManager, apiUrl, onClose}`. */
const SECTIONS = [DemoSection, BillingSection, ServerSection];

export function DevPanel(props) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer panel"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      />
      <Modal transparent visible={isOpen} animationType="fade" onRequestClose={close}>
        <View style={styles.backdrop}>
          <ScrollView style={styles.panel} contentContainerStyle={styles.sections}>
            {SECTIONS.map((Section, index) => (
              <Section key={index} {...props} onClose={close} />
            ))}
            <PanelButton title="Close" onPress={close} />
          </ScrollView>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: 14,
    height: 56,
    borderTopLeftRadius: Radius.badge,
    borderBottomLeftRadius: Radius.badge,
    backgroundColor: Colors.marker,
    opacity: 0.5,
  },
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: Spacing.xl,
    backgroundColor: Colors.backdrop,
  },
  panel: { flexGrow: 0, borderRadius: Radius.card, backgroundColor: Colors.card },
  sections: { gap: Spacing.xl, padding: Spacing.lg },
});
