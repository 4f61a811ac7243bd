import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { radius, space, useTheme } from '../../theme';

/** A registration number, framed like a number plate. */
export function Plate({ regNo }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.plate, { borderColor: colors.outline }]}>
      <Text variant="label" style={styles.letters}>
        {regNo}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderWidth: 1.5,
    borderRadius: radius.sm / 2,
  },
  letters: { letterSpacing: 1 },
});
