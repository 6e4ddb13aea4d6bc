import { BarElement, CategoryScale, Chart, Legend, LinearScale, Tooltip } from 'chart.js';
import type { ChartOptions } from 'chart.js';
import type { Palette } from '@siltline/theme';
import type { ReactElement } from 'react';
import { Bar } from 'react-chartjs-2';
import { useNavigate } from 'react-router';
import { usePalette } from '../../components';
import { getTargetPath } from '../reports/paths';
import type { ChartDefinition } from './chart-definition';
import {
  CHART_FONT_FAMILY,
  COMPACT_NUMBER_FORMAT,
  createTotalLabelsPlugin,
  getSeriesFill,
} from './chart-drawing';

Chart.register(BarElement, CategoryScale, Legend, LinearScale, Tooltip);
Chart.defaults.font.family = CHART_FONT_FAMILY;

const MAX_LABEL_LENGTH = 28;
const LABEL_CHARACTER_WIDTH = 8;

function shortenLabel(label: string, maxWidth: number): string {
  const maxLength = Math.min(MAX_LABEL_LENGTH, Math.floor(maxWidth / LABEL_CHARACTER_WIDTH));
  return label.length > maxLength ? `${label.slice(0, maxLength - 1)}…` : label;
}

function buildOptions(chart: ChartDefinition, palette: Palette): ChartOptions<'bar'> {
  const { bars, series, isHorizontal, goal, unitSuffix = '' } = chart;
  const color = palette.secondaryText;
  const totalTextWidth =
    Math.max(...bars.map((bar) => bar.totalText.length)) * LABEL_CHARACTER_WIDTH;
  return {
    locale: 'en-US',
    animation: false,
    maintainAspectRatio: false,
    indexAxis: isHorizontal ? 'y' : 'x',
    interaction: { mode: 'index', axis: isHorizontal ? 'y' : 'x', intersect: false },
    layout: { padding: isHorizontal ? { right: totalTextWidth + 8 } : { top: 20 } },
    scales: {
      [isHorizontal ? 'y' : 'x']: {
        stacked: true,
        grid: { display: false },
        border: { color: palette.border },
        ticks: {
          color,
          autoSkip: !isHorizontal,
          maxRotation: 0,
          callback(index) {
            return bars[Number(index)]?.label.map((line) => shortenLabel(line, this.maxWidth));
          },
        },
      },
      [isHorizontal ? 'x' : 'y']: {
        stacked: true,
        suggestedMax: goal,
        border: { display: false },
        grid: { color: ({ tick }) => (goal && tick.value === goal ? color : palette.border) },
        ticks: {
          color,
          precision: 0,
          maxTicksLimit: 6,
          format: goal ? { style: 'unit', unit: 'percent' } : COMPACT_NUMBER_FORMAT,
        },
      },
    },
    plugins: {
      legend: {
        display: series.length > 1,
        position: 'bottom',
        labels: { color, boxWidth: 14, boxHeight: 14, padding: 16 },
        // Hiding a series would leave the totals beside the bars wrong.
        onClick: () => undefined,
      },
      tooltip: {
        callbacks: {
          label: (item) => ` ${item.dataset.label}: ${item.formattedValue}${unitSuffix}`,
        },
      },
    },
  };
}

export function BarChart({ chart }: { chart: ChartDefinition }): ReactElement {
  const palette = usePalette();
  const navigate = useNavigate();
  const datasets = chart.series.map((series, index) => ({
    label: series.label,
    data: chart.bars.map((bar) => bar.values[index] ?? 0),
    backgroundColor: getSeriesFill(series, palette),
    borderColor: palette.tones[series.tone].border,
    borderWidth: 1,
    borderSkipped: false,
    borderRadius: 3,
    maxBarThickness: chart.isHorizontal ? 24 : 48,
  }));
  return (
    <Bar
      // Chart.js reads `plugins` only when it creates the chart.
      key={JSON.stringify([chart.bars, palette.text])}
      aria-hidden
      data={{ labels: chart.bars.map((bar) => bar.label), datasets }}
      plugins={[createTotalLabelsPlugin(chart, palette)]}
      options={{
        ...buildOptions(chart, palette),
        onHover(_event, elements, { canvas }) {
          canvas.style.cursor = elements.length > 0 ? 'pointer' : '';
        },
        onClick(_event, [element]) {
          const bar = element && chart.bars[element.index];
          if (bar) void navigate(getTargetPath(bar.target));
        },
      }}
    />
  );
}
