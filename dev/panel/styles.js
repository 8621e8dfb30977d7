import { StyleSheet } from 'react-native';
import { darkColors as colors } from '../../src/theme/index.js';

export const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  tab: {
    position: 'absolute',
    alignSelf: 'center',
    paddingVertical: 2,
    paddingHorizontal: 14,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.backdrop,
  },
  tabText: { fontSize: 10, fontWeight: '700', letterSpacing: 1, color: colors.onSurface },
  sheet: {
    height: '52%',
    marginTop: 'auto',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.background,
  },
  hidden: { display: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 16,
  },
  closeButton: { padding: 16 },
  content: { gap: 14, paddingHorizontal: 16, paddingBottom: 48 },
  group: { gap: 6 },
  log: { height: 80, padding: 8, borderRadius: 10, backgroundColor: colors.surface },
  title: { fontSize: 12, fontWeight: '600', color: colors.onSurfaceVariant },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    paddingVertical: 10,
    paddingHorizontal: 10,
    borderRadius: 10,
    backgroundColor: colors.outlineVariant,
  },
  selectedChip: { backgroundColor: colors.accent },
  disabledChip: { opacity: 0.5 },
  text: { fontSize: 14, color: colors.onSurface },
  selectedText: { color: colors.onAccent },
});
