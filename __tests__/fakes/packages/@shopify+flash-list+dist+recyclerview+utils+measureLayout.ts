/** Jest has no layout, so FlashList is given the sizes of a phone. */

const measureWindow = () => ({x: 0, y: 0, width: 390, height: 844});

module.exports = {
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: measureWindow,
  measureFirstChildLayout: measureWindow,
  measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 130}),
};
