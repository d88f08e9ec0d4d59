import { Platform } from 'react-native';

const { default: Base } = jest.requireActual('@react-native/jest-preset/jest/mocks/TextInput');

/** A field that has a selection, which a key replaces. */
export default class TextInput extends Base {
  selection: [start: number, end: number] | null = null;
  hasSelectedAll = false;

  setSelection(start: number, end: number) {
    this.selection = [start, end];
  }

  /** Android applies `selectTextOnFocus` at the first layout with the focus, whatever has been typed by then. */
  layOut() {
    if (Platform.OS !== 'android' || !this.props.selectTextOnFocus || this.hasSelectedAll) return;
    this.hasSelectedAll = true;
    this.setSelection(0, this.props.value.length);
  }

  textAfter(key: string): string {
    const { value } = this.props;
    const [start, end] = this.selection ?? [value.length, value.length];
    this.selection = null;
    return value.slice(0, start) + key + value.slice(end);
  }
}
