import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Frame, Text } from '../../../components';
import { SPACE } from '../../../theme';

import { RouteSketch } from './RouteSketch';

interface Props {
  title: string;
  text: string;
  children: ReactNode;
}

/** The page of each step before the working day. */
export const WelcomePage = ({ title, text, children }: Props) => (
  <Frame scroll>
    <View style={styles.page}>
      <RouteSketch />
      <Column gap="xs">
        <Text role="heading" aria-level={1} variant="display" tone="primary">
          {title}
        </Text>
        <Text tone="muted">{text}</Text>
      </Column>
      {children}
    </View>
  </Frame>
);

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: SPACE.xl,
    padding: SPACE.xl,
  },
});
