import {
  ColorModeSetting,
  PressProfileSetting,
  RgbProfileSetting,
  TransparencySetting,
} from './ColorSettings';
import {
  ImageResolutionSetting,
  QualitySetting,
  ResolutionSetting,
  SizeSetting,
  TextOutlinesSetting,
} from './ImageSettings';
import {
  PdfVariantSetting,
  PrinterMarksSetting,
  SpreadsSetting,
} from './PdfSettings';
import {PagesSetting, SelectionSetting} from './RangeSettings';

/**
 * The parts of the Export form, by the names that a format's `listSettings` returns. Each receives
 * `{editor, document, form, values, options, regions, onChange}`, where `options` are the resolved `values`.
 */
export const EXPORT_SETTINGS = {
  colorMode: ColorModeSetting,
  imageResolution: ImageResolutionSetting,
  pages: PagesSetting,
  pdfVariant: PdfVariantSetting,
  pressProfile: PressProfileSetting,
  printerMarks: PrinterMarksSetting,
  quality: QualitySetting,
  resolution: ResolutionSetting,
  rgbProfile: RgbProfileSetting,
  selection: SelectionSetting,
  size: SizeSetting,
  spreads: SpreadsSetting,
  textAsOutlines: TextOutlinesSetting,
  transparency: TransparencySetting,
};
