import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useColor, useTheme } from '../../theme';

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = 22, color = 'text', style }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColor(color)} style={style} />;
}

export function IconTile({ icon, tone = 'brand', size = 44, round }) {
  const { tones } = useTheme();
  const shape = { width: size, height: size, borderRadius: round ? size / 2 : size * 0.3 };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center', backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}
