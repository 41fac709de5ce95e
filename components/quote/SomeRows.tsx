import { Fragment, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Hairline } from '@/components/common/Row';

const AT_A_TIME = 30;

/** A card of rows that grows on request, since a sheet mounts every row that it is given. */
export function SomeRows<T>({
  items,
  children,
}: {
  items: readonly T[];
  children: (item: T, at: number) => ReactElement;
}): ReactElement {
  const [shown, setShown] = useState(AT_A_TIME);
  const left = items.length - shown;
  return (
    <Card flush>
      {items.slice(0, shown).map((item, at) => (
        <Fragment key={at}>
          {at > 0 && <Hairline />}
          {children(item, at)}
        </Fragment>
      ))}
      {left > 0 && (
        <Button
          kind="plain"
          label={left > AT_A_TIME ? `Show ${AT_A_TIME} of ${left} more` : `Show ${left} more`}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Card>
  );
}
