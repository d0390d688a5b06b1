import { StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';
import { Column } from './Layout';

const OVERLAP = spacing.xxxl;

/** The navy top of a screen, with round lower corners and room for an `Overlap` below. */
export function NavyPanel({ compact, style, ...props }) {
  return <Column style={[styles.panel, compact && styles.compact, style]} {...props} />;
}

/** A screen's content, with its first card reaching up over the navy panel. */
export function Overlap(props) {
  return <Column gap="lg" style={styles.overlap} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    padding: spacing.xl,
    paddingBottom: spacing.xl + OVERLAP,
    borderBottomLeftRadius: spacing.xxxl,
    borderBottomRightRadius: spacing.xxxl,
    backgroundColor: colors.navy,
  },
  compact: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md + OVERLAP,
  },
  overlap: { marginTop: -OVERLAP, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
