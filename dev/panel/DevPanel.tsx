import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Icon, Text, Touchable } from '../../src/components/ui';
import { radius, spacing, useTheme } from '../../src/theme';
import type { DevPhone } from '../DevPhone';
import { listPanelSections } from './listPanelSections';

interface DevPanelProps {
  devPhone: DevPhone;
  children: ReactNode;
}

const PHONE_WIDTH = 390;
const PANEL_WIDTH = 290;
const CLOCK_POLL_INTERVAL_MS = 1000;

async function followBackendClock({ controls, devApi, services }: DevPhone): Promise<void> {
  // The next poll retries when the backend is restarting.
  const offsetMs = await devApi.getClockOffsetMs().catch(() => null);
  const differenceMs = offsetMs === null ? 0 : offsetMs - services.clock.getOffsetMs();
  if (differenceMs !== 0) await controls.advanceClock(differenceMs);
}

/** Shows the controls beside the app in a wide window, and behind an edge tab on a phone. */
export function DevPanel({ devPhone, children }: DevPanelProps): ReactElement {
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= PHONE_WIDTH + PANEL_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const timer = setInterval(followBackendClock, CLOCK_POLL_INTERVAL_MS, devPhone);
    return () => clearInterval(timer);
  }, [devPhone]);

  return (
    <View style={[styles.window, { backgroundColor: colors.border }]}>
      <View style={isWide ? styles.phoneFrame : styles.fill}>{children}</View>
      {(isWide || isOpen) && (
        <ScrollView
          style={[styles.panel, !isWide && styles.overlay, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.sections}
        >
          <Text variant="heading">Dev panel</Text>
          {listPanelSections(devPhone).map(({ title, actions }) => (
            <View key={title} style={styles.actions}>
              <Text variant="caption" color="textSecondary" style={styles.sectionTitle}>
                {title}
              </Text>
              {Object.entries(actions).map(([label, onPress]) => (
                <Button
                  key={label}
                  label={label}
                  size="small"
                  variant="tinted"
                  tone="neutral"
                  onPress={onPress}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      )}
      {!isWide && (
        <Touchable
          aria-label="Dev panel"
          onPress={() => setIsOpen(!isOpen)}
          style={[styles.edgeTab, { backgroundColor: colors.text }]}
        >
          <Icon name={isOpen ? 'close' : 'construct'} size={14} color={colors.background} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  fill: { flex: 1 },
  phoneFrame: { width: PHONE_WIDTH, overflow: 'hidden' },
  panel: { flexGrow: 0, width: PANEL_WIDTH },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  sections: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: 56 },
  sectionTitle: { width: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  edgeTab: {
    position: 'absolute',
    top: '30%',
    left: -22,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.row,
  },
});
