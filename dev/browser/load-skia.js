/** Skia reads global.CanvasKit at import, so this must resolve before the app is imported. */
export async function loadSkia() {
  const {LoadSkiaWeb} =
    await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({locateFile: (file) => `/${file}`});
}
