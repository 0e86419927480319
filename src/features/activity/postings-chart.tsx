import { DOCUMENT_KINDS, type DocumentKind } from '@dockbeam/core/model/document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StackedBarChart } from 'react-native-chart-kit';
import { Card } from '../../components/card';
import { FLOW_LOOKS } from '../../components/flow-look';
import { Text } from '../../components/text';
import { formatDay } from '../../lib/format';
import { colors, fonts, hues } from '../../theme/tokens';
import { sumCounts, type DailyCounts } from './daily-counts';

const CHART_HEIGHT = 190;
const MIN_LABEL_WIDTH = 26;
// react-native-chart-kit's fixed layout, in dp.
const AXIS_WIDTH = 70;
const GRID_START_X = 50;
const DEFAULT_BAR_WIDTH = 32;
/** The part of `AXIS_WIDTH` that is empty even with four-digit labels. It is moved outside the card's padding. */
const AXIS_OFFSET = 16;

const CHART_CONFIG = {
  backgroundGradientFromOpacity: 0,
  backgroundGradientToOpacity: 0,
  backgroundGradientFrom: colors.surface,
  backgroundGradientTo: colors.surface,
  color: () => colors['on-surface-variant'],
  propsForLabels: { fontFamily: fonts.medium },
  propsForHorizontalLabels: { dy: 4 },
  propsForVerticalLabels: { dx: -3 },
  propsForBackgroundLines: { x1: GRID_START_X, stroke: colors['surface-container'], strokeDasharray: '' },
};

const getFlowColor = (kind: DocumentKind) => hues[FLOW_LOOKS[kind].hue].strong;

/** The y-axis always ends at `maxCount`, so only a divisor of it gives whole-number grid lines. */
const getSegmentCount = (maxCount: number) => [4, 3, 5].find((divisor) => maxCount % divisor === 0) ?? 2;
const formatCountLabel = (label: string) => (Number.isInteger(Number(label)) ? String(Number(label)) : '');

export function PostingsChart({ days }: { days: DailyCounts[] }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const dayDescriptions = days.map(({ date, counts }) => `${formatDay(date)}: ${sumCounts(counts)}`);

  return (
    <Card className="gap-2 p-4">
      <Text role="heading" variant="headline">
        {t('activity.postings', { count: sumCounts(days.flatMap((day) => day.counts)) })}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('activity.chart', { days: dayDescriptions.join(', ') })}
        style={{ height: CHART_HEIGHT, marginLeft: -AXIS_OFFSET }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > AXIS_WIDTH && <DailyBars days={days} width={width} />}
      </View>
      <View role="list" className="gap-1">
        {DOCUMENT_KINDS.map((kind, kindIndex) => (
          <View key={kind} role="listitem" className="flex-row items-center gap-2">
            <View className="h-3 w-3 rounded-full" style={{ backgroundColor: getFlowColor(kind) }} />
            <Text variant="bodySmall" className="flex-1">
              {t(`flows.${kind}`)}
            </Text>
            <Text variant="title">{sumCounts(days.map((day) => day.counts[kindIndex] ?? 0))}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function DailyBars({ days, width }: { days: DailyCounts[]; width: number }) {
  const dayWidth = (width - AXIS_WIDTH) / days.length;
  const labelInterval = Math.ceil(MIN_LABEL_WIDTH / dayWidth);
  // Counted from the end, so that today always has a label.
  const labels = days.map(({ date }, index) =>
    (days.length - 1 - index) % labelInterval === 0 ? String(new Date(date).getUTCDate()) : '',
  );

  return (
    <StackedBarChart
      hideLegend
      width={width}
      height={CHART_HEIGHT}
      data={{ labels, legend: [], data: days.map((day) => day.counts), barColors: DOCUMENT_KINDS.map(getFlowColor) }}
      segments={getSegmentCount(Math.max(...days.map((day) => sumCounts(day.counts))))}
      formatYLabel={formatCountLabel}
      chartConfig={{ ...CHART_CONFIG, barPercentage: (dayWidth * 0.6) / DEFAULT_BAR_WIDTH }}
    />
  );
}
