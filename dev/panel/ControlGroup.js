import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { styles } from './styles.js';

function Chip({ label, isSelected, isDisabled, onPress }) {
  const [isBusy, setIsBusy] = useState(false);

  async function runAction() {
    setIsBusy(true);
    try {
      await onPress();
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={runAction}
      style={[
        styles.chip,
        isSelected && styles.selectedChip,
        (isBusy || isDisabled) && styles.disabledChip,
      ]}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{label}</Text>
    </Pressable>
  );
}

export function ControlGroup({ title, choices = {}, actions = {}, onChoose, isDisabled }) {
  const [selectedLabel, setSelectedLabel] = useState(Object.keys(choices)[0]);

  function selectChoice(label) {
    setSelectedLabel(label);
    return onChoose(choices[label]);
  }

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.chips}>
        {Object.keys(choices).map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === selectedLabel}
            isDisabled={isDisabled}
            onPress={() => selectChoice(label)}
          />
        ))}
        {Object.entries(actions).map(([label, action]) => (
          <Chip key={label} label={label} onPress={action} />
        ))}
      </View>
    </View>
  );
}
