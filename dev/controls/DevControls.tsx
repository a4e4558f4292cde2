import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../src/components/ui/Button';
import { Icon } from '../../src/components/ui/Icon';
import { IconButton } from '../../src/components/ui/IconButton';
import { TabHeader } from '../../src/components/ui/ScreenHeader';
import { LIGHT_THEME, SIZES, SPACING } from '../../src/constants/theme';
import type { DevDependencies } from '../devDependencies';
import type { SessionSample } from '../loadSessions';
import { SAMPLE_NAMES } from '../samples';
import { BillingControls } from './BillingControls';
import { ErpControls } from './ErpControls';
import { SwitchControl } from './SwitchControl';

interface DevControlsProps {
  dependencies: DevDependencies;
  /** Restarts the app after loading `samples`. */
  onRestart: (samples: SessionSample[]) => void;
}

/** A handle on the left edge of the screen that opens the switches of the fakes and the sample data. */
export function DevControls({ dependencies, onRestart }: DevControlsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Pressable role="button" aria-label="Dev controls" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="tool" size={12} />
      </Pressable>
    );
  }
  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.panel]} contentContainerStyle={styles.content}>
      <TabHeader
        title="Dev controls"
        action={<IconButton icon="x" label="Close dev controls" onPress={() => setIsOpen(false)} />}
      />
      <SwitchControl
        title="Load a sample (large has 50,000 items)"
        values={SAMPLE_NAMES}
        onSelect={(name) => onRestart([name])}
      />
      <BillingControls billing={dependencies.billing} />
      <Button label="Restart the app" onPress={() => onRestart([])} />
      <ErpControls odoo={dependencies.fakeOdoo} onLoadSample={() => onRestart([{ erpLogin: 'manager' }])} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    width: SPACING.screen,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: SPACING.sm,
    borderBottomRightRadius: SPACING.sm,
    backgroundColor: LIGHT_THEME.colors.border,
    opacity: 0.7,
  },
  panel: { backgroundColor: LIGHT_THEME.colors.background },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SIZES.touchTarget },
});
