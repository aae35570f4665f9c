import { useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import type { Region } from '@/engine/layout/geometry';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/Tappable';
import { useAnnouncement } from '@/shared/components/useAnnouncement';
import { useCoverLastTouch } from '@/shared/surface/DoubleTapGuard';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import type { SelectionAction } from '../../hooks/useSelectionActions';
import { placeBeside } from '../../lib/placeBeside';

interface Props {
  text: string;
  /** Shown above the actions, unless it is empty. */
  reading: string;
  actions: SelectionAction[];
  /** The selected lines, and the part of the screen that the panel must stay in. */
  boxes: Region[];
  room: Region;
}

/** The small menu beside selected text. It is unseen until it has been measured. */
export function SelectionPanel({ text, reading, actions, boxes, room }: Props) {
  const tones = useTones();
  const coverLastTouch = useCoverLastTouch();
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const place = size && placeBeside(boxes, size, room);
  useAnnouncement(text);

  return (
    <View
      testID="selection-panel"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.panel,
        { maxHeight: room.height, backgroundColor: tones.surface, borderColor: tones.inkFaint },
        place ? { transform: [{ translateX: place.x }, { translateY: place.y }] } : styles.unseen,
      ]}
    >
      <ScrollView bounces={false}>
        {reading !== '' && (
          <AppText kind="book" style={[styles.reading, { backgroundColor: tones.well }]}>
            {reading}
          </AppText>
        )}
        {actions.map(({ icon, label, run }) => (
          <Tappable
            key={icon}
            aria-label={label}
            onPress={() => {
              coverLastTouch();
              run();
            }}
            style={styles.action}
          >
            <Icon name={icon} size={17} tone="inkBody" />
            <AppText kind="action">{label}</AppText>
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '70%',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER.field,
    overflow: 'hidden',
  },
  unseen: { opacity: 0, pointerEvents: 'none' },
  reading: { paddingHorizontal: GAP.x3, paddingVertical: GAP.x2, textAlign: 'center' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.x2,
    paddingLeft: GAP.x3,
    paddingRight: GAP.x4,
  },
});
