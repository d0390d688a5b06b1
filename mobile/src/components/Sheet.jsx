import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '../hooks/useWords';
import { colors, radii, spacing } from '../theme';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { ProblemNotice } from './Notice';
import { Text } from './Text';

/** A panel over the bottom of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }) {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const reduceMotion = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reduceMotion ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.heading}>
            <Text grow variant="section" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton icon="close" variant="tinted" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Asks before something that can't be undone. `task` is from `useTask`, or just `{ run }`. */
export function Confirm({ title, message, confirmLabel, keepLabel, task, onClose, children }) {
  const { t } = useWords();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      {children}
      <ProblemNotice problem={task.problem} />
      <Button variant="danger" label={confirmLabel} busy={task.busy} onPress={() => task.run()} />
      <Button variant="secondary" label={keepLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  heading: { padding: spacing.lg, paddingBottom: spacing.none },
  content: { gap: spacing.md, padding: spacing.lg },
});
