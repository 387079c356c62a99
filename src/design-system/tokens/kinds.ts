import type { ProductKind, TicketKind } from '@/domain/catalog';

import type { ColorPair, ColorScheme } from './colors';
import type { IconName } from './icon-names';

export type Kind = ProductKind | TicketKind;

export const KIND_ICONS: Record<Kind, IconName> = {
  grass: 'grass',
  firewood: 'campfire',
  furniture_wood: 'table-furniture',
  elephant_ride: 'elephant',
  jeep_safari: 'car-estate',
  jungle_pass: 'hiking',
  machan: 'binoculars',
  canoe: 'kayaking',
};

export const KIND_COLORS: Record<ColorScheme, Record<Kind, ColorPair>> = {
  light: {
    grass: { foreground: '#2B6A1B', background: '#DAF0D0' },
    firewood: { foreground: '#A63D0A', background: '#FDE5D2' },
    furniture_wood: { foreground: '#774A15', background: '#F1E5D2' },
    elephant_ride: { foreground: '#3E4394', background: '#E3E5F8' },
    jeep_safari: { foreground: '#735600', background: '#F9EEC0' },
    jungle_pass: { foreground: '#12665A', background: '#D3F0E8' },
    machan: { foreground: '#8A2F62', background: '#F8E1EE' },
    canoe: { foreground: '#125E88', background: '#D8EDF9' },
  },
  dark: {
    grass: { foreground: '#9BDB86', background: '#1F3A19' },
    firewood: { foreground: '#FBAE7E', background: '#45240F' },
    furniture_wood: { foreground: '#E4BD88', background: '#3C2C18' },
    elephant_ride: { foreground: '#B1B5F8', background: '#262A52' },
    jeep_safari: { foreground: '#EBD272', background: '#39310F' },
    jungle_pass: { foreground: '#7CDCC8', background: '#123A33' },
    machan: { foreground: '#F2A6D0', background: '#441D34' },
    canoe: { foreground: '#83CBF0', background: '#153547' },
  },
};
