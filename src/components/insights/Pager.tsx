import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../ui';

interface PagerProps {
  /** Completes the spoken labels "Previous …" and "Next …". */
  periodName: string;
  /** 0 is the newest page. */
  pageIndex: number;
  hasOlderPage: boolean;
  onChange: (pageIndex: number) => void;
}

export function Pager({ periodName, pageIndex, hasOlderPage, onChange }: PagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${periodName}`}
        isDisabled={!hasOlderPage}
        onPress={() => onChange(pageIndex + 1)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${periodName}`}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', marginRight: -spacing.sm },
});
