import { Fragment, useState, type ReactElement } from 'react';
import { search } from '@/functions/search';
import { Card } from './Card';
import { Hairline } from './Row';
import { SearchBox } from './SearchBox';
import { Text } from './Text';

const MOST_SHOWN = 6;

interface Props<T> {
  items: readonly T[];
  searchLabel: string;
  /** The text that a search looks in. */
  textOf: (item: T) => string;
  children: (item: T) => ReactElement;
}

/** The first few of a list, and a search for the rest. It suits a sheet, which mounts every row that it is given. */
export function ShortList<T extends { id: string }>({ items, searchLabel, textOf, children }: Props<T>): ReactElement {
  const [query, setQuery] = useState('');
  const found = search(items, query, textOf);
  return (
    <>
      {items.length > MOST_SHOWN && <SearchBox label={searchLabel} value={query} onChange={setQuery} />}
      {found.length > 0 ? (
        <Card flush>
          {found.slice(0, MOST_SHOWN).map((item, at) => (
            <Fragment key={item.id}>
              {at > 0 && <Hairline />}
              {children(item)}
            </Fragment>
          ))}
        </Card>
      ) : (
        <Text color="secondary">Nothing matches. Try fewer words.</Text>
      )}
      {found.length > MOST_SHOWN && <Text variant="caption">Search to find {found.length - MOST_SHOWN} more.</Text>}
    </>
  );
}
