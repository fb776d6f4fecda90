import type { ReactElement } from 'react';
import { Image } from 'react-native';

import markImage from '../../../assets/mark.png';

export function BrandMark({ size }: { size: number }): ReactElement {
  return <Image source={markImage} style={{ width: size, height: size }} aria-hidden />;
}
