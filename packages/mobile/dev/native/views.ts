// The native half of React Native's renderer: a tree of views that nothing
// lays out or draws.

import type { Clock } from '../../src/device/clock';
import { withIdleMethods } from './host';

export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

type Props = Record<string, unknown>;
type Dispatch = (handle: object, event: string, body: object) => void;

export interface View {
  tag: number;
  type: string;
  props: Props;
  children: View[];
  /** What React knows the view by. */
  handle: object;
}

export interface Views {
  uiManager: object;
  /** Parents first, and so the topmost screen last. */
  all(): View[];
  commits(): number;
  fire(view: View, event: string, body: object): void;
}

/** What a new view reports, where the app waits for it before it draws more. */
function firstEventOf({ type, props }: View): [string, object] | null {
  if (type === 'RNCSafeAreaProvider')
    return ['topInsetsChange', { insets: INSETS, frame: SCREEN }];
  if (/^RNMaps(Google)?MapView$/.test(type)) return ['topMapReady', {}];
  return props.onLayout ? ['topLayout', { layout: SCREEN }] : null;
}

function flatten(views: View[]): View[] {
  return views.flatMap(view => [view, ...flatten(view.children)]);
}

function clone(view: View, children: View[], changes?: Props): View {
  return { ...view, children, props: { ...view.props, ...changes } };
}

export function createViews(clock: Clock): Views {
  let roots: View[] = [];
  const unreported = new Set<number>();
  let commits = 0;
  let dispatch: Dispatch | undefined;

  const fire: Views['fire'] = (view, event, body) =>
    dispatch?.(view.handle, event, { target: view.tag, ...body });

  function reportNewViews(): void {
    const views = flatten(roots).filter(({ tag }) => unreported.has(tag));
    unreported.clear();
    for (const view of views) {
      const event = firstEventOf(view);
      if (event) fire(view, ...event);
    }
  }

  const uiManager = withIdleMethods({
    createNode(
      tag: number,
      type: string,
      _rootTag: number,
      props: Props | null,
      handle: object
    ) {
      unreported.add(tag);
      return { tag, type, handle, props: props ?? {}, children: [] };
    },
    cloneNodeWithNewProps: (view: View, changes: Props) =>
      clone(view, [...view.children], changes),
    cloneNodeWithNewChildren: (view: View) => clone(view, []),
    cloneNodeWithNewChildrenAndProps: (view: View, changes: Props) =>
      clone(view, [], changes),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot(_rootTag: number, children: View[]) {
      roots = children;
      commits += 1;
      if (unreported.size > 0) clock.after(0, reportNewViews);
    },
    registerEventHandler(handler: Dispatch) {
      dispatch = handler;
    },
  });

  return { uiManager, fire, all: () => flatten(roots), commits: () => commits };
}
