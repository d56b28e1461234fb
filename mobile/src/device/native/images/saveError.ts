/**
 * On iOS, saveAsset reads the new asset back, which add-only access forbids, and
 * rejects although the photo was saved. That rejection has no underlying NSError,
 * so its domain is React Native's default; a failed save has a Photos domain.
 */
export function isReadBackError(error: unknown): boolean {
  const { code, domain } = error as { code?: string; domain?: string };
  return code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';
}
