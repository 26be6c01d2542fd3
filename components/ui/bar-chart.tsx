import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart as GiftedBars } from 'react-native-gifted-charts/dist/BarChart';
import { formatCount } from './format';
import { Text } from './text';
import { useTheme, type Colour } from './theme';

export type Bar = { label: string; value: number; color?: Colour };

type Props = {
  /** What the chart shows; a screen reader says it before the figures. */
  label: string;
  bars: readonly Bar[];
  height?: number;
};

/** With more bars than this, only the first and the last are labelled. */
const MAX_LABELLED = 6;
const MAX_BAR_WIDTH = 56;
const MIN_BAR_HEIGHT = 2;

export function BarChart({ label, bars, height = 112 }: Props): ReactNode {
  const { tw, colors } = useTheme();
  const [width, setWidth] = useState(0);
  const slot = width / Math.max(bars.length, 1);
  const barWidth = Math.min(slot * 0.64, MAX_BAR_WIDTH);
  const highest = Math.max(1, ...bars.map((bar) => bar.value));
  const labelled = bars.length <= MAX_LABELLED;
  const figures = bars.map((bar) => `${bar.label} ${formatCount(bar.value)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${figures}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {/* The library draws headroom above the bars, and below them a strip that is cut off here. */}
      <View
        aria-hidden
        style={[
          tw('overflow-hidden border-b border-line'),
          { height: height + 7, paddingLeft: (slot - barWidth) / 2, pointerEvents: 'none' },
        ]}
      >
        {width > 0 && bars.length > 0 && (
          <GiftedBars
            data={bars.map(({ value, color = 'info' }) => ({
              // One host among thousands must still be seen.
              value: value > 0 ? Math.max(value, (highest * MIN_BAR_HEIGHT) / height) : 0,
              frontColor: colors[color],
            }))}
            {...{ width, height, barWidth }}
            maxValue={highest}
            spacing={slot - barWidth}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={labelled ? 4 : 1}
            barBorderTopRightRadius={labelled ? 4 : 1}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        )}
      </View>
      <View style={tw('flex-row justify-between pt-2')}>
        {bars.map((bar, index) =>
          labelled || index === 0 || index === bars.length - 1 ? (
            <View
              key={index}
              style={tw(labelled ? 'flex-1 items-center px-0.5' : index > 0 && 'items-end')}
            >
              <Text variant={labelled ? 'heading' : 'label'}>{formatCount(bar.value)}</Text>
              <Text
                variant="caption"
                color="muted"
                style={tw('max-w-full text-center')}
                maxFontSizeMultiplier={1.5}
              >
                {bar.label}
              </Text>
            </View>
          ) : null,
        )}
      </View>
    </View>
  );
}
