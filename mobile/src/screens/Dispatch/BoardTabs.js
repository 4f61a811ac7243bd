import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../components';
import { radius, space, useTheme } from '../../theme';

/** Count tiles that also switch the pane under them. */
export function BoardTabs({ tabs, value, onChange }) {
  const { colors, tones } = useTheme();
  return (
    <Row role="tablist" gap="xs" align="stretch">
      {tabs.map(({ name, label, count, alarming }) => {
        const selected = name === value;
        const tone = alarming ? 'danger' : selected ? 'brand' : null;
        const surface = {
          backgroundColor: tone ? tones[tone].tint : colors.card,
          borderColor: selected ? tones[tone].ink : colors.border,
        };
        return (
          <Touchable
            key={name}
            role="tab"
            label={`${label} ${count ?? ''}`}
            aria-selected={selected}
            onPress={() => onChange(name)}
            style={[styles.tile, surface]}
          >
            <Text variant="title" color={tone ?? 'text'} maxFontSizeMultiplier={1.2}>
              {count ?? '–'}
            </Text>
            <Text variant="tiny" color={tone ?? 'muted'} align="center" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
});
