import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { Chip } from './Chip';

// Keeps the previous chip visible when the row scrolls to the selected one.
const SELECTED_CHIP_INSET = 120;

/** A single choice. With `isScrollable` it is one row that extends into the screen's gutter. */
export const ChipGroup = memo(function ChipGroup({
  options,
  value,
  onChange,
  isScrollable = false,
  style,
}) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = chipOffsets[value] ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedOffset - SELECTED_CHIP_INSET);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedOffset]);

  function recordChipOffset(option, { x }) {
    if (isScrollable) setChipOffsets((offsets) => ({ ...offsets, [option.value]: x }));
  }

  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onLayout={(event) => recordChipOffset(option, event.nativeEvent.layout)}
      onPress={() => onChange(option.value)}
    />
  ));

  if (!isScrollable) return <View style={[commonStyles.wrap, style]}>{chips}</View>;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
