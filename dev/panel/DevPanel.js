import { useEffect, useMemo, useReducer, useState } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { ControlGroup } from './ControlGroup.js';
import { createControlGroups } from './controls.js';
import { styles } from './styles.js';

const REFRESH_INTERVAL_MS = 250;
const TAB_POSITION = { top: initialWindowMetrics?.insets.top ?? 0 };

function SpokenLog({ texts }) {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>Spoken, newest first</Text>
      <ScrollView nestedScrollEnabled role="log" style={styles.log}>
        {[...texts].reverse().map((text, index) => (
          <Text key={index} role="listitem" style={styles.text}>
            {text}
          </Text>
        ))}
      </ScrollView>
    </View>
  );
}

export function DevPanel({ runtime, restartUi }) {
  const [isOpen, setIsOpen] = useState(false);
  const [, refreshPanel] = useReducer((count) => count + 1, 0);
  const groups = useMemo(() => createControlGroups(runtime, restartUi), [runtime, restartUi]);
  const hasLiveRun = runtime.recorder.getSnapshot()?.isInterrupted === false;

  useEffect(() => {
    if (!isOpen) return undefined;
    const intervalId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOpen]);

  // The closed sheet stays mounted, so that its groups keep their selection.
  return (
    <View style={styles.overlay}>
      <Pressable
        role="button"
        aria-label="Open dev panel"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={[styles.tab, TAB_POSITION]}
      >
        <Text style={styles.tabText}>DEV</Text>
      </Pressable>
      <View style={[styles.sheet, !isOpen && styles.hidden]}>
        <View style={styles.header}>
          <Text style={styles.text}>Dev panel</Text>
          <Pressable
            role="button"
            aria-label="Close dev panel"
            onPress={() => setIsOpen(false)}
            style={styles.closeButton}
          >
            <Text style={styles.text}>Close</Text>
          </Pressable>
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          <SpokenLog texts={isOpen ? runtime.spokenTexts : []} />
          {groups.map((group) => (
            <ControlGroup
              key={group.title}
              {...group}
              isDisabled={group.isLockedDuringRun && hasLiveRun}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}
