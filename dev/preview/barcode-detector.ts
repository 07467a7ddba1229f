/**
 * In a browser without a `BarcodeDetector`, expo-camera downloads a decoder from a CDN. This
 * stand-in finds no codes and keeps the preview on loopback. Codes can still be typed.
 */
export function installBarcodeDetectorStandIn(): void {
  if ('BarcodeDetector' in globalThis) return;
  class BarcodeDetector {
    detect(): Promise<never[]> {
      return Promise.resolve([]);
    }
  }
  Object.assign(globalThis, { BarcodeDetector });
}
