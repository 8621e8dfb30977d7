import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text, Touchable } from '../../components/index.js';
import { DISTANCE_PRESETS } from '../../pacing/goal/index.js';
import {
  createThemedStyles,
  getMaxFontScale,
  MIN_TARGET_SIZE,
  TEXT_STYLES,
} from '../../theme/index.js';
import { useFieldStyles } from './fieldStyles.js';
import { GoalError } from './GoalError.js';

/** `value` is `{ presetKm, text }`: a chosen preset or typed text, never both. */
export function DistanceInput({ value, error, onChange, onFocus }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  function renderPreset({ id, distanceKm }) {
    const isSelected = value.presetKm === distanceKm;
    return (
      <Touchable
        key={id}
        role="radio"
        aria-checked={isSelected}
        label={t(`goal.presetNames.${id}`)}
        onPress={() => onChange({ presetKm: distanceKm, text: '' })}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        <Text variant="detailStrong" color={isSelected ? 'onPrimary' : 'onSurface'}>
          {t(`goal.presetChips.${id}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={fieldStyles.section}>
      <Text variant="label" color="onSurfaceVariant">
        {t('goal.distance')}
      </Text>
      <View role="radiogroup" style={styles.chips}>
        {DISTANCE_PRESETS.map(renderPreset)}
      </View>
      <View
        style={[
          fieldStyles.field,
          styles.row,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={t('goal.otherDistanceLabel')}
          placeholder={t('goal.otherDistance')}
          placeholderTextColor={colors.onSurfaceVariant}
          inputMode="decimal"
          maxFontSizeMultiplier={getMaxFontScale('item')}
          value={value.text}
          onChangeText={(text) => onChange({ presetKm: null, text })}
          onFocus={() => {
            setIsFocused(true);
            onFocus();
          }}
          onBlur={() => setIsFocused(false)}
          style={[fieldStyles.input, styles.input]}
        />
        <Text variant="item" color="onSurfaceVariant">
          {t('units.km')}
        </Text>
      </View>
      <GoalError error={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', gap: 8 },
  chip: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 16 },
  input: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    fontFamily: TEXT_STYLES.item.fontFamily,
    fontSize: TEXT_STYLES.item.fontSize,
  },
}));
