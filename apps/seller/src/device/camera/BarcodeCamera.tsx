import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState } from '../../components';
import { useT } from '../../hooks';
import { CORNER } from '../../theme';
import { openSystemSettings } from '../openSystemSettings';
import { cameraWords } from '../words';

import { CameraFeed } from './camera';
import { createSightings } from './createSightings';
import { useCameraAccess } from './useCameraAccess';

interface Props {
  /** Called once each time that a code comes into view. */
  onScan: (code: string) => void;
  /** The way on when there is no camera to use. */
  onSearch: () => void;
  /** False releases the camera, as while another screen covers this one. */
  active?: boolean;
}

export const BarcodeCamera = ({ onScan, onSearch, active = true }: Props) => {
  const t = useT();
  const { access, ask, giveUp } = useCameraAccess();
  const [isNewSighting] = useState(createSightings);
  const search = { label: t(cameraWords.searchInstead), onPress: onSearch };

  if (access === 'unsupported') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t(cameraWords.unsupported)}
        text={t(cameraWords.unsupportedHelp)}
        action={search}
      />
    );
  }

  if (access === 'denied' || access === 'blocked') {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        title={t(cameraWords.denied)}
        text={t(cameraWords.deniedHelp)}
        action={search}
      >
        {access === 'denied' && <Button mode="outlined" label={t(cameraWords.allow)} onPress={ask} />}
        {access === 'blocked' && openSystemSettings && (
          <Button mode="outlined" label={t(cameraWords.openSettings)} onPress={openSystemSettings} />
        )}
      </EmptyState>
    );
  }

  const countCode = (code: string) => {
    if (isNewSighting(code, Date.now())) onScan(code);
  };

  return (
    <View accessible role="img" aria-label={t(cameraWords.view)} style={styles.view}>
      {access === 'granted' && active && <CameraFeed onCode={countCode} onFailure={giveUp} />}
      <View style={styles.frame}>
        <View style={styles.beam} />
      </View>
    </View>
  );
};

// These lie over a picture, so they do not follow the theme.
const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: 'black' },
  frame: {
    width: '76%',
    height: 150,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'white',
    borderRadius: CORNER,
    boxShadow: '0 0 0 1000px rgba(0, 0, 0, 0.45)',
  },
  beam: { height: 2, marginHorizontal: '6%', backgroundColor: '#FF5252' },
});
