import { clsx } from 'clsx';
import { createContext, memo, use, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import { PressCover } from './PressCover';
import { hasMixedNumber, Text } from './Text';

export interface Total {
  label: string;
  /** With its unit. */
  text: string;
  note?: string;
}

interface Props {
  label: string;
  /** The figure with its unit. Without one, the banner shows `problem`. */
  text?: string;
  note?: string;
  /** A reason to doubt the figure. It takes the place of the label and the note, and turns the banner amber. */
  caution?: string;
  /** Up to three smaller figures at the right. */
  aside?: readonly Total[];
  problem?: string;
  /** The problem is an error, and not just an empty field. */
  isError?: boolean;
  /** It shares its row with something else. */
  narrow?: boolean;
  /** Lower, over a list that needs the room. It has space for two figures at the right. */
  compact?: boolean;
  /** Leads to the problem. */
  onProblem?: () => void;
}

/** The headline, its note, and then the figures at the right. They go past the frame, so a key changes only their strings. */
const Figures = createContext<readonly (string | undefined)[]>([]);

const Figure = ({ at }: { at: number }): string | undefined => use(Figures)[at];

interface HeadlineProps extends Pick<Props, 'compact'> {
  /** Its font size times its length may come to this. */
  room: number;
}

/** A long figure is set smaller, so that it is never broken across lines. */
function Headline({ room, compact }: HeadlineProps): ReactElement {
  const [text = ''] = use(Figures);
  const fontSize = Math.max(14, Math.min(compact ? 22 : 30, room / text.length));
  const mixed = hasMixedNumber(text);
  return (
    <Text
      variant="headline"
      color="card"
      mixed={mixed}
      aria-live="polite"
      maxFontSizeMultiplier={1.3}
      style={{ fontSize, lineHeight: compact ? 26 : 36 }}
    >
      <Figure at={0} />
    </Text>
  );
}

const boxOf = (compact?: boolean): string =>
  compact ? 'min-h-[52px] rounded-md border px-3 py-0.5' : 'min-h-[78px] rounded-lg border px-4 py-2';

interface FrameProps extends HeadlineProps, Pick<Props, 'label' | 'caution'> {
  noted: boolean;
  /** Which of the figures hold a mixed number. */
  mixed: boolean[];
  asideLabels: string[];
}

const Frame = memo(function Frame(props: FrameProps): ReactElement {
  const { label, caution, compact, room, noted, mixed, asideLabels } = props;
  return (
    <View
      testID="total"
      className={clsx(
        boxOf(compact),
        'flex-row flex-wrap content-center items-center justify-between gap-x-3',
        caution ? 'border-warning bg-warning' : 'border-deep bg-deep',
      )}
    >
      <View className="shrink">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="eyebrow" color="tint">
            {caution || label}
          </Text>
          {noted && !caution && (
            <Text variant="caption" color="tint" mixed={mixed[1]}>
              <Figure at={1} />
            </Text>
          )}
        </View>
        <Headline room={room} compact={compact} />
      </View>
      {asideLabels.length > 0 && (
        <View className="grow items-end">
          {asideLabels.map((own, at) => (
            <View key={own} className="flex-row items-baseline gap-1.5">
              <Text variant="caption" color="tint">
                {own}
              </Text>
              <Text variant="label" color="card" mixed={mixed[at + 2]}>
                <Figure at={at + 2} />
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}, isEqual);

/** The main result. It keeps its height while there is none, so that the form does not jump under the thumb. */
export function TotalBanner({
  label,
  text,
  note,
  caution,
  aside = [],
  problem,
  isError,
  onProblem,
  narrow,
  compact,
}: Props): ReactElement {
  if (text === undefined) {
    return (
      <View
        testID="total"
        className={clsx(
          boxOf(compact),
          'justify-center',
          isError ? 'border-error bg-errorTint' : 'border-tintLine bg-tint',
        )}
      >
        <Text variant="eyebrow" color={isError ? 'error' : 'deep'}>
          {label}
        </Text>
        <Text variant="label" color={isError ? 'error' : 'deep'} aria-live="polite">
          {problem}
        </Text>
        {onProblem && <PressCover label="Show the problem" onPress={onProblem} />}
      </View>
    );
  }
  const figures = [text, note, ...aside.map((figure) => figure.text)];
  return (
    <Figures value={figures}>
      <Frame
        label={label}
        caution={caution}
        compact={compact}
        room={narrow ? 240 : aside.length ? 300 : 360}
        noted={Boolean(note)}
        mixed={figures.map(hasMixedNumber)}
        asideLabels={aside.map((figure) => figure.label)}
      />
    </Figures>
  );
}
