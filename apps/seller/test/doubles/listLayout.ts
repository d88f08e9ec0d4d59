// Nothing is laid out in a test, so FlashList is told the size of a phone and of a row.

const SCREEN = { x: 0, y: 0, width: 390, height: 844 };

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => SCREEN,
  measureFirstChildLayout: () => SCREEN,
  measureItemLayout: () => ({ ...SCREEN, height: 72 }),
};
