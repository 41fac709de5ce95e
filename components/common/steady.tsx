import {
  createContext,
  isValidElement,
  memo,
  useContext,
  useInsertionEffect,
  useState,
  type Context,
  type ReactNode,
} from 'react';
import isEqual from 'react-fast-compare';

type Props = Record<string, unknown>;
type Handler = (...args: unknown[]) => unknown;

const isHandler = (name: string, value: unknown): boolean => typeof value === 'function' && /^on[A-Z]/.test(name);
const isContent = (name: string, value: unknown): boolean =>
  isValidElement(value) || (name === 'children' && Array.isArray(value));

function Slot({ of, name }: { of: Context<Props | undefined>; name: string }): ReactNode {
  return useContext(of)?.[name] as ReactNode;
}

/** What one mounted component is given in place of its handlers and its content. These never change. */
class StandIns {
  private latest: Props = {};
  readonly Content = createContext<Props | undefined>(undefined);
  private readonly handlers: Record<string, Handler> = {};
  private readonly slots: Record<string, ReactNode> = {};

  follow(props: Props): void {
    this.latest = props;
  }

  handler(name: string): Handler {
    return (this.handlers[name] ??= (...args) => (this.latest[name] as Handler | undefined)?.(...args));
  }

  slot(name: string): ReactNode {
    return (this.slots[name] ??= <Slot of={this.Content} name={name} />);
  }
}

/**
 * Draws a component again only when what it shows has changed, so that a key costs little on any screen.
 * - Data is compared by value, since a description makes it anew at each key.
 * - An `on…` handler may be new at each render: the latest one is called.
 * - Elements, such as children, are updated in their place without the frame around them. The component cannot look into them.
 */
export function steady<C extends (props: never) => ReactNode>(Component: C): C {
  const Remembered = memo(Component as unknown as (props: Props) => ReactNode, isEqual);
  function Steady(props: Props): ReactNode {
    const [standIns] = useState(() => new StandIns());
    useInsertionEffect(() => standIns.follow(props));
    const given = { ...props };
    let content: Props | undefined;
    for (const name in props) {
      if (isHandler(name, props[name])) given[name] = standIns.handler(name);
      else if (isContent(name, props[name])) [given[name], content] = [standIns.slot(name), props];
    }
    return (
      <standIns.Content value={content}>
        <Remembered {...given} />
      </standIns.Content>
    );
  }
  return Steady as unknown as C;
}
