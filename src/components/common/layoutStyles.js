import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';

export const layoutStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  /** Two texts at opposite ends, which stack when they do not fit. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: SPACING.sm },
  /** The content of a scrolling screen. */
  page: {
    flexGrow: 1,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    gap: SPACING.md,
  },
});
