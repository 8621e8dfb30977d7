import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../components/index.js';
import { editTimeField, normalizeTimeFields } from '../../pacing/goal/index.js';
import { TEXT_STYLES, useScreenSize } from '../../theme/index.js';
import { useFieldStyles } from './fieldStyles.js';
import { GoalError } from './GoalError.js';

const FIELD_NAMES = ['hours', 'minutes', 'seconds'];

/** `setFields` is a state setter: a blur normalizes the edit that caused it, in the same render. */
export function TimeInput({ fields, setFields, distanceKm, error, onFocus }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const inputRefs = useRef([]);
  const [focusedIndex, setFocusedIndex] = useState(null);
  const fieldHeight = useScreenSize().isShort ? 56 : 76;
  const sizeStyle = { height: fieldHeight, fontSize: fieldHeight * 0.64 };

  function changeField(index, text) {
    const edit = editTimeField({ fields, index, text, distanceKm });
    setFields(edit.fields);
    if (edit.shouldAdvance) inputRefs.current[index + 1]?.focus();
  }

  function focusField(index) {
    setFocusedIndex(index);
    onFocus();
  }

  function blurField(index) {
    setFocusedIndex((currentIndex) => (currentIndex === index ? null : currentIndex));
    setFields(normalizeTimeFields);
  }

  const renderField = (name, index) => (
    <Fragment key={name}>
      {index > 0 && (
        <View aria-hidden style={[styles.separator, { height: fieldHeight }]}>
          <Text variant="display" size={36} color="onSurfaceVariant">
            :
          </Text>
        </View>
      )}
      <View style={styles.column}>
        <TextInput
          ref={(input) => {
            inputRefs.current[index] = input;
          }}
          aria-label={t(`goal.timeFields.${name}`)}
          placeholder={index === 0 ? '0' : '00'}
          placeholderTextColor={colors.outline}
          inputMode="numeric"
          selectTextOnFocus
          allowFontScaling={false}
          value={fields[index]}
          onChangeText={(text) => changeField(index, text)}
          onFocus={() => focusField(index)}
          onBlur={() => blurField(index)}
          style={[
            fieldStyles.field,
            fieldStyles.input,
            styles.input,
            sizeStyle,
            focusedIndex === index && fieldStyles.focused,
            error && fieldStyles.invalid,
          ]}
        />
        <Text aria-hidden variant="detail" size={14} color="onSurfaceVariant" style={styles.name}>
          {t(`goal.timeFields.${name}`)}
        </Text>
      </View>
    </Fragment>
  );

  return (
    <View style={[fieldStyles.section, styles.section]}>
      <Text variant="label" color="onSurfaceVariant">
        {t('goal.targetTime')}
      </Text>
      <View style={styles.row}>{FIELD_NAMES.map(renderField)}</View>
      <GoalError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginVertical: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1, gap: 4 },
  separator: { width: 20, alignItems: 'center', justifyContent: 'center' },
  input: { fontFamily: TEXT_STYLES.figure.fontFamily, textAlign: 'center' },
  name: { textAlign: 'center' },
});
