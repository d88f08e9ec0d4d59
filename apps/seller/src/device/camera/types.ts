/** `blocked`: the system will not ask again. `unsupported`: there is no camera, or nothing to read a barcode with. */
export type CameraAccess = 'granted' | 'denied' | 'blocked' | 'unsupported';

export interface CameraFeedProps {
  /** Called on every frame that shows a code. */
  onCode: (code: string) => void;
  onFailure: () => void;
}
