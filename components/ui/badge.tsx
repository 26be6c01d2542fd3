import type { ReactNode } from 'react';
import { View } from 'react-native';
import { scoreTone, TIER_TONES } from '@/lib/domain/palette';
import type { Tier } from '@/lib/domain/vocabulary';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme, type Colour, type Tone } from './theme';

/** `strong` is ink turned over, and is kept for "In Your Environment". */
export type BadgeTone = Tone | 'neutral' | 'strong';

export function toneColours(tone: BadgeTone): { text: Colour; ground: Colour } {
  if (tone === 'neutral') return { text: 'ink', ground: 'sunken' };
  if (tone === 'strong') return { text: 'surface', ground: 'ink' };
  return { text: tone, ground: `${tone}-soft` };
}

type Props = { label: string; tone?: BadgeTone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { tw } = useTheme();
  const { text, ground } = toneColours(tone);
  return (
    <View style={tw('max-w-full flex-row')}>
      <View style={tw('shrink flex-row items-center gap-1 rounded px-1.5 py-0.5', `bg-${ground}`)}>
        {icon && <Icon name={icon} size={12} color={text} />}
        <Text variant="caption" color={text} style={tw('shrink')}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function TierBadge({ tier }: { tier: Tier }): ReactNode {
  return <Badge label={tier} tone={TIER_TONES[tier]} />;
}

const SCORE_SIZES = {
  small: { box: 'min-h-7 min-w-8 rounded-md', text: 'label' },
  medium: { box: 'min-h-10 min-w-10 rounded-lg', text: 'heading' },
  large: { box: 'min-h-14 min-w-14 rounded-xl', text: 'display' },
} as const;

export function ScoreBadge(props: { score: number; size?: keyof typeof SCORE_SIZES }): ReactNode {
  const { tw } = useTheme();
  const { box, text } = SCORE_SIZES[props.size ?? 'medium'];
  const tone = scoreTone(props.score);
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${props.score} of 100`}
      style={tw('items-center justify-center px-1', box, `bg-${tone}-soft`)}
    >
      <Text variant={text} color={tone}>
        {props.score}
      </Text>
    </View>
  );
}
