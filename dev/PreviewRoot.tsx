import { PreviewPage } from './preview/panel/PreviewPage';
import { PreviewApp } from './preview/PreviewApp';

const MINIMUM_PANEL_WINDOW_WIDTH = 760;

/**
 * A wide window shows the panel, with this same page in a phone-size frame. The frame, a narrow
 * window and the end-to-end tests show the app alone.
 */
const hasPanel = window.innerWidth >= MINIMUM_PANEL_WINDOW_WIDTH && !window.salpatLaunchOptions;

export const PreviewRoot = hasPanel ? PreviewPage : PreviewApp;
