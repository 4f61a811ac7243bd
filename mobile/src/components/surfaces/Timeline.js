import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';

/** `steps`: `{ title, state: 'done' | 'current' | 'later', time?, note?, icon?, tone? }` */
export function Timeline({ steps, label }) {
  return (
    <View role="list" aria-label={label}>
      {steps.map(({ key, ...step }, index) => (
        <Step key={key ?? index} {...step} next={steps[index + 1]} />
      ))}
    </View>
  );
}

function Step({ title, state = 'done', time, note, icon, tone = 'brand', next }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { ink, tint } = tones[tone];
  const node = {
    done: { backgroundColor: tint, borderColor: tint, glyph: icon ?? 'check', color: tone },
    current: { backgroundColor: ink, borderColor: ink, glyph: icon ?? 'circle-medium', color: 'card' },
    later: { backgroundColor: colors.card, borderColor: colors.border, glyph: icon, color: 'outline' },
  };
  const { glyph, color, ...disc } = node[state];
  return (
    <Row role="listitem" aria-current={state === 'current' ? 'step' : undefined} align="stretch" gap="md">
      <Stack gap="none" align="center">
        <View accessible role="img" aria-label={t(`kit.step.${state}`)} style={[styles.node, disc]}>
          {glyph ? <Icon name={glyph} size={18} color={color} /> : null}
        </View>
        {next ? (
          <View style={[styles.line, { backgroundColor: next.state === 'later' ? colors.border : tones.brand.line }]} />
        ) : null}
      </Stack>
      <Stack gap="none" flex style={[styles.words, next && styles.spaced]}>
        <Row align="baseline">
          <Text variant={state === 'later' ? 'body' : 'strong'} color={state === 'later' ? 'muted' : 'text'} flex>
            {title}
          </Text>
          {time ? (
            <Text variant="caption" color="muted">
              {time}
            </Text>
          ) : null}
        </Row>
        {note ? (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  node: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
  line: { flex: 1, width: 3, minHeight: 14 },
  words: { paddingTop: 5 },
  spaced: { paddingBottom: space.lg },
});
