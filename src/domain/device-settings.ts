export type Language = 'ne' | 'en';
export type NumberingSystem = 'latin' | 'devanagari';
export type CalendarSystem = 'bikram_sambat' | 'gregorian';
export type ThemePreference = 'light' | 'dark' | 'system';
export type PaperWidthMm = 58 | 80;

export interface PrinterSettings {
  printerType: 'bluetooth' | 'sunmi' | 'none';
  printerAddress: string | null;
  printerName: string | null;
  paperMm: PaperWidthMm;
  /** `raster` sends `GS v 0`; `column` sends `ESC *` with slower pacing. */
  imageMode: 'raster' | 'column';
  cutsPaper: boolean;
}

export interface DisplaySettings {
  language: Language;
  /** Applies only while `language` is Nepali; English always uses Latin digits. */
  nepaliNumberingSystem: NumberingSystem;
  calendar: CalendarSystem;
  theme: ThemePreference;
}

/** Settings that stay on the phone. */
export interface DeviceSettings extends PrinterSettings, DisplaySettings {}
