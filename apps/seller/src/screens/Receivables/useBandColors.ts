import { type Band, bandColor } from '@sfr/domain';
import { selectAgeingEdges } from '@sfr/offline';
import { useColorScheme } from 'react-native';

import { useAppSelector } from '../../hooks';

export const useBandColors = () => {
  const edges = useAppSelector(selectAgeingEdges);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (band: Band): string => bandColor(band, edges, scheme);
};
