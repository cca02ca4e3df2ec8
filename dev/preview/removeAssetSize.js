/**
 * Metro asset plugin. react-native-web turns an image's intrinsic size into an inline style, which
 * overrides size classes; on a phone the classes win.
 */
module.exports = function removeAssetSize(asset) {
  return {...asset, width: undefined, height: undefined};
};
