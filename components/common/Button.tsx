import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Pressable } from './Pressable';
import { colors } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  brand: { box: 'border-brand bg-brand', ink: 'card' },
  quiet: { box: 'border-tintLine bg-tint', ink: 'deep' },
  plain: { box: 'border-transparent bg-transparent', ink: 'deep' },
  danger: { box: 'border-error bg-errorTint', ink: 'error' },
  disabled: { box: 'border-line bg-well', ink: 'secondary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** One brand button shows at a time. */
  kind?: Exclude<keyof typeof KINDS, 'disabled'>;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({ label, onPress, kind = 'quiet', icon, disabled, busy, grow }: ButtonProps): ReactElement {
  const { box, ink } = KINDS[disabled ? 'disabled' : kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 flex-row items-center justify-center gap-1.5 rounded-md border px-3 py-1 active:opacity-70',
        box,
        grow && 'flex-1',
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={18} />
      )}
      <Text variant="label" color={ink} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** `bare` has no circle, for use inside a row or card. */
  kind?: 'round' | 'bare' | 'danger';
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, kind = 'round', disabled }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
        kind === 'round' && 'bg-well',
        disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={22} color={kind === 'danger' ? 'error' : 'body'} />
    </Pressable>
  );
}
