import { StyleSheet, View } from 'react-native';
import { useTone } from '../../hooks/useTone';
import { radius } from '../../theme/metrics';

export function IconTile({ icon: Icon, tone = 'primary' }) {
  const { color, backgroundColor } = useTone(tone);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
