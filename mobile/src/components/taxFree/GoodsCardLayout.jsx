import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Picture } from '../Picture';

/** A full-width card with its image beside `children`, or if `vertical`, half-width with it above. */
export function GoodsCardLayout({ vertical, imageUrl, children }) {
  return (
    <Card flush style={vertical ? styles.vertical : styles.horizontal}>
      <Picture url={imageUrl} style={vertical ? styles.imageAbove : styles.imageBeside} />
      <Column gap="sm" style={styles.body}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  vertical: { width: '48%' },
  horizontal: { flexDirection: 'row', width: '100%' },
  imageAbove: { aspectRatio: 1 },
  imageBeside: { width: 116 },
  body: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
});
