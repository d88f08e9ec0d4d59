import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState } from '../../components';
import { useT } from '../../hooks';
import { CORNER } from '../../theme';
import { openSystemSettings } from '../openSystemSettings';
import { cameraWords } from '../words';

import { CameraFeed } from './camera';
import { useCameraAccess } from './useCameraAccess';

/** Long enough to ride out a few blurred frames. */
const OUT_OF_VIEW_MS = 1_200;

/** A camera reports a code on almost every frame. It counts again only once it has been out of view. */
const createSightings = () => {
  const lastSeen = new Map<string, number>();

  return (code: string, nowMs: number): boolean => {
    // One label can read as UPC-A on one frame and as EAN-13, with a leading zero, on the next.
    const key = code.replace(/^0+/, '');
    const previous = lastSeen.get(key);
    lastSeen.set(key, nowMs);
    return previous === undefined || nowMs - previous > OUT_OF_VIEW_MS;
  };
};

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
