import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { PressCover } from './PressCover';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Stands at the right of the title. */
  action?: ReactNode;
  /** No padding or gaps, for rows that reach the card's edges. */
  flush?: boolean;
  children: ReactNode;
}

export function Card({ title, action, flush, children }: Props): ReactElement {
  return (
    <View className={clsx('rounded-lg border border-line bg-card', flush ? 'overflow-hidden' : 'gap-3 p-3')}>
      {title !== undefined && (
        <View className={clsx('flex-row items-center gap-2', flush && 'px-3 pt-3')}>
          <Text role="heading" variant="cardTitle" className="flex-1">
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

/** A card that opens on a tap. Its children are not rendered while it is closed. `forceOpen` keeps an error in sight. */
export function Disclosure({
  title,
  summary,
  forceOpen,
  children,
}: {
  title: string;
  summary?: string;
  forceOpen?: boolean;
  children: ReactNode;
}): ReactElement {
  const [open, setOpen] = useState(false);
  if (forceOpen && !open) setOpen(true);
  return (
    <Card flush>
      <View className="min-h-14 flex-row items-center gap-2 px-3 py-2">
        <View className="flex-1">
          <Text variant="cardTitle">{title}</Text>
          {summary ? <Text variant="caption">{summary}</Text> : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
        <PressCover label={title} hint={summary} expanded={open} onPress={() => setOpen(!open)} />
      </View>
      {open && <View className="gap-3 px-3 pb-3">{children}</View>}
    </Card>
  );
}
