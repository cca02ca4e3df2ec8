export function DeepLinkHandler(): null {
  return null;
}
