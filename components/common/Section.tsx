import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './Button';
import { CountPill } from './CountPill';
import { Text } from './Text';

interface SectionProps {
  title: string;
  count?: number;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A blue heading, with an optional count and link, above its content. */
export function Section({
  title,
  count,
  action,
  style,
  children,
}: PropsWithChildren<SectionProps>) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.heading}>
        <Text
          variant="section"
          color="accent"
          role="heading"
          style={styles.title}
        >
          {title}
        </Text>
        {count !== undefined && <CountPill count={count} />}
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  // The negative margins keep the touch target from enlarging the heading.
  action: { marginLeft: 'auto', marginRight: -8, marginVertical: -12 },
});
