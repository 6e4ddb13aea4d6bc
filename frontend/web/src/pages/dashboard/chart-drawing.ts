import type { Palette } from '@siltline/theme';
import type { Plugin } from 'chart.js';
import type { ChartBar, ChartDefinition, ChartSeries } from './chart-definition';

export const CHART_FONT_FAMILY = 'ui-sans-serif, system-ui, sans-serif';
export const COMPACT_NUMBER_FORMAT = { notation: 'compact', maximumSignificantDigits: 3 } as const;

const HATCH_SIZE = 8;
const LABEL_GAP = 6;

function createHatchPattern(backgroundColor: string, lineColor: string): CanvasPattern | undefined {
  const context = new OffscreenCanvas(HATCH_SIZE, HATCH_SIZE).getContext('2d');
  if (!context) return undefined;
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, HATCH_SIZE, HATCH_SIZE);
  context.strokeStyle = lineColor;
  context.lineWidth = 2.5;
  // The diagonal, and the two corners that join it to the neighboring tiles.
  context.stroke(new Path2D('M-2 10L10 -2M-2 2L2 -2M6 10L10 6'));
  return context.createPattern(context.canvas, 'repeat') ?? undefined;
}

export function getSeriesFill(
  { tone, fill }: ChartSeries,
  palette: Palette,
): string | CanvasPattern | undefined {
  const colors = palette.tones[tone];
  if (fill === 'hatched') return createHatchPattern(colors.fill, colors.border);
  return fill === 'solid' ? colors.border : colors.fill;
}

/** A total wider than `maxWidth` is rounded, as in "265M". */
function fitTotalText(context: CanvasRenderingContext2D, bar: ChartBar, maxWidth: number): string {
  if (context.measureText(bar.totalText).width <= maxWidth) return bar.totalText;
  const total = bar.values.reduce((sum, value) => sum + value, 0);
  return total.toLocaleString('en-US', COMPACT_NUMBER_FORMAT);
}

/** Writes each bar's `totalText` past its end. */
export function createTotalLabelsPlugin(
  { bars, series, isHorizontal }: ChartDefinition,
  palette: Palette,
): Plugin<'bar'> {
  return {
    id: 'totalLabels',
    afterDatasetsDraw(chart) {
      const context = chart.ctx;
      context.save();
      context.font = `600 12px ${CHART_FONT_FAMILY}`;
      context.fillStyle = palette.text;
      context.strokeStyle = palette.card;
      context.lineWidth = 6;
      context.lineJoin = 'round';
      context.textAlign = isHorizontal ? 'left' : 'center';
      context.textBaseline = isHorizontal ? 'middle' : 'alphabetic';
      const maxTextWidth = isHorizontal ? Infinity : chart.chartArea.width / bars.length;
      for (const [index, end] of chart.getDatasetMeta(series.length - 1).data.entries()) {
        const text = fitTotalText(context, bars[index]!, maxTextWidth);
        const [x, y] = isHorizontal ? [end.x + LABEL_GAP, end.y] : [end.x, end.y - LABEL_GAP];
        // The outline hides a grid line behind the text.
        context.strokeText(text, x, y);
        context.fillText(text, x, y);
      }
      context.restore();
    },
  };
}
