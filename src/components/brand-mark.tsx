import { Image, View } from 'react-native';
import { shadows } from '../theme/tokens';

/** The beam across a pallet, on the white square that keeps it clear of any ground. */
export function BrandMark({ size = 72 }: { size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-surface"
      style={{ width: size, height: size, borderRadius: size * 0.3, boxShadow: shadows.floating }}
    >
      <Image source={require('../../assets/mark.png')} style={{ width: size * 0.72, height: size * 0.72 }} />
    </View>
  );
}
