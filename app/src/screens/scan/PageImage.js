import { Image, StyleSheet } from 'react-native';

import { Colors, Radius } from '../../constants/theme';

export function PageImage({ uri, style }) {
  return <Image source={{ uri }} resizeMode="cover" style={[styles.image, style]} />;
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: Radius.control,
    borderWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.neutralTint,
  },
});
