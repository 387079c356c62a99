import { memo, useMemo, useState, type ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line, Path } from 'react-native-svg';

import { createStyles, Text, useTheme, type TextPreset } from '@/design-system';
import {
  createPngDataUri,
  QR_ERROR_CORRECTION_LEVEL,
  type PaperAlignment,
  type PaperBlock,
  type PaperDocument,
  type PaperTextSize,
  type PaperTextStyle,
} from '@/printing/paper-document';

export interface PaperViewProps {
  document: PaperDocument;
  /** Draws the QR code large, for a visitor to photograph. */
  hasLargeQr?: boolean;
}

const TEXT_PRESETS: Record<PaperTextSize, { regular: TextPreset; bold: TextPreset }> = {
  small: { regular: 'caption', bold: 'captionStrong' },
  body: { regular: 'caption', bold: 'captionStrong' },
  large: { regular: 'bodyLarge', bold: 'subtitle' },
  title: { regular: 'title', bold: 'title' },
};

const MAX_PAPER_WIDTH = 420;
const QR_WIDTH_RATIO = 0.44;
const LARGE_QR_WIDTH_RATIO = 0.6;
/** Four modules of a bill's code, which is 37 modules wide. */
const QUIET_ZONE_RATIO = 4 / 37;
const DIVIDER_HEIGHT = 16;
const LOGO_HEIGHT = 72;
const SIGNATURE_HEIGHT = 48;
const TOOTH_WIDTH = 14;
const TOOTH_HEIGHT = 7;

function PaperText({
  text,
  size = 'body',
  isBold = false,
  align,
}: PaperTextStyle & { text: string; align?: PaperAlignment }): ReactElement {
  const preset = TEXT_PRESETS[size][isBold ? 'bold' : 'regular'];
  return (
    <Text preset={preset} color="onPaper" align={align}>
      {text}
    </Text>
  );
}

function PaperLogo({ png }: { png: Uint8Array }): ReactElement {
  const styles = useStyles();
  const source = useMemo(() => ({ uri: createPngDataUri(png) }), [png]);
  return <Image source={source} resizeMode="contain" style={styles.logo} aria-hidden />;
}

function PaperBlockView({ block, qrSize }: { block: PaperBlock; qrSize: number }): ReactElement {
  const { paper, onPaper } = useTheme().colors;
  const styles = useStyles();
  switch (block.type) {
    case 'text':
      return <PaperText {...block} />;
    case 'row':
      return (
        <View style={styles.row} accessible accessibilityLabel={`${block.left}, ${block.right}`}>
          <View style={styles.leftColumn}>
            <PaperText {...block} text={block.left} />
          </View>
          <View style={styles.rightColumn}>
            <PaperText {...block} text={block.right} align="right" />
          </View>
        </View>
      );
    case 'logo':
      return <PaperLogo png={block.png} />;
    case 'divider':
      return (
        <Svg width="100%" height={DIVIDER_HEIGHT}>
          <Line
            x2="100%"
            y1="50%"
            y2="50%"
            stroke={onPaper}
            strokeOpacity={0.5}
            strokeDasharray="3 3"
          />
        </Svg>
      );
    case 'stamp':
      return (
        <View style={styles.stamp}>
          <PaperText text={block.text} size="large" isBold align="center" />
        </View>
      );
    case 'qr':
      return (
        <View
          style={[styles.qr, { paddingVertical: qrSize * QUIET_ZONE_RATIO }]}
          accessible
          accessibilityRole="image"
          accessibilityLabel={block.label}
        >
          <QRCode
            value={block.payload}
            size={qrSize}
            ecl={QR_ERROR_CORRECTION_LEVEL}
            color={onPaper}
            backgroundColor={paper}
          />
        </View>
      );
    case 'signature':
      return (
        <View style={styles.signature}>
          <PaperText text={block.label} align="center" />
        </View>
      );
    case 'spacer':
      return <View style={styles.spacer} />;
  }
}

function TornEdge(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const toothCount = Math.max(1, Math.round(width / TOOTH_WIDTH));
  const halfTooth = width / toothCount / 2;
  const teeth = `l${halfTooth} ${TOOTH_HEIGHT}l${halfTooth} -${TOOTH_HEIGHT}`.repeat(toothCount);
  return (
    <View style={styles.tornEdge} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={TOOTH_HEIGHT + 1}>
        <Path d={`M0 0.5${teeth}`} fill={colors.paper} stroke={colors.border} />
      </Svg>
    </View>
  );
}

/** Draws a document as a strip of receipt paper, black on white in both themes. It does not scroll. */
export const PaperView = memo(function PaperView({
  document,
  hasLargeQr = false,
}: PaperViewProps): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, MAX_PAPER_WIDTH);
  const qrSize = Math.round(width * (hasLargeQr ? LARGE_QR_WIDTH_RATIO : QR_WIDTH_RATIO));
  return (
    <View style={styles.container}>
      <View style={styles.sheet}>
        {document.blocks.map((block, index) => (
          <PaperBlockView key={index} block={block} qrSize={qrSize} />
        ))}
      </View>
      <TornEdge />
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { width: '100%', maxWidth: MAX_PAPER_WIDTH, alignSelf: 'center' },
  sheet: {
    padding: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.paper,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  // The overlap hides the hairline that rounding leaves between the sheet and its edge.
  tornEdge: { marginTop: -1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  leftColumn: { maxWidth: '100%' },
  rightColumn: { maxWidth: '100%', flexGrow: 1 },
  logo: { width: '100%', height: LOGO_HEIGHT },
  stamp: {
    marginVertical: spacing.sm,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.onPaper,
  },
  qr: { alignItems: 'center' },
  signature: {
    marginTop: SIGNATURE_HEIGHT,
    marginHorizontal: spacing.xxl,
    borderTopWidth: 1,
    borderColor: colors.onPaper,
  },
  spacer: { height: spacing.sm },
}));
