import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera would otherwise download its QR decoder from a CDN. */
export function configureLocalQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
}
