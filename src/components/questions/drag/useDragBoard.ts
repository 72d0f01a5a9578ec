import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Animated } from 'react-native';
import type { View } from 'react-native';
import type { Scroller } from '../useScroller';

/** Held this near the page's top or bottom, a token scrolls it. */
const EDGE = 48;
const SCROLL_STEP = 10;
const FRAME_MS = 16;
/** Covers the gap between two slots, so that a near miss is not a removal. */
const SLOT_REACH = 8;

export interface Finger {
  absoluteX: number;
  absoluteY: number;
}

type Bounds = Record<'left' | 'top' | 'bottom' | 'width', number>;

/** Positions are in the window, as they were when the drag began. */
interface Drag {
  origin: Finger;
  finger: Finger;
  scrollAtStart: number;
  slots: Map<string, Bounds>;
  viewport: Bounds;
}

interface Ghost {
  tokenId: string;
  box: { left: number; top: number; width: number };
}

export interface DragBoard {
  frame: RefObject<View | null>;
  /** A copy follows the finger: raising the token itself would remount it and end the gesture. */
  ghost: Ghost | undefined;
  hoveredSlotId: string | undefined;
  translation: Animated.ValueXY;
  registerSlot(slotId: string, view: View | null): void;
  lift(tokenId: string, token: View | null, origin: Finger): void;
  move(finger: Finger): void;
  /** Returns the slot under the finger. */
  release(finger: Finger): string | undefined;
}

export function useDragBoard(scroller: Scroller): DragBoard {
  const frame = useRef<View>(null);
  const [ghost, setGhost] = useState<Ghost>();
  const [hoveredSlotId, setHoveredSlotId] = useState<string>();
  const [translation] = useState(() => new Animated.ValueXY());
  const [slotViews] = useState(() => new Map<string, View | null>());
  const drag = useRef<Drag>(null);

  function follow(finger: Finger): string | undefined {
    if (!drag.current) {
      return undefined;
    }
    const { origin, scrollAtStart, slots } = Object.assign(drag.current, { finger });
    const level = finger.absoluteY + scroller.offset() - scrollAtStart;
    const slotId = [...slots].find(
      ([, { top, bottom }]) => level >= top - SLOT_REACH && level <= bottom + SLOT_REACH,
    )?.[0];
    translation.setValue({ x: finger.absoluteX - origin.absoluteX, y: level - origin.absoluteY });
    setHoveredSlotId(slotId);
    return slotId;
  }

  const scrollAtEdge = useEffectEvent(() => {
    if (drag.current) {
      const { finger, viewport } = drag.current;
      const direction =
        Number(finger.absoluteY > viewport.bottom - EDGE) -
        Number(finger.absoluteY < viewport.top + EDGE);
      if (direction !== 0) {
        scroller.scrollBy(direction * SCROLL_STEP);
        follow(finger);
      }
    }
  });
  useEffect(() => {
    const timer = ghost ? setInterval(() => scrollAtEdge(), FRAME_MS) : undefined;
    return () => clearInterval(timer);
  }, [ghost]);

  return {
    frame,
    ghost,
    hoveredSlotId,
    translation,
    move: follow,
    registerSlot(slotId, view) {
      slotViews.set(slotId, view);
    },
    lift(tokenId, token, origin) {
      const slots = new Map([...slotViews].map(([slotId, view]) => [slotId, boundsOf(view)]));
      const viewport = boundsOf(scroller.viewport.current);
      drag.current = { origin, finger: origin, scrollAtStart: scroller.offset(), slots, viewport };
      const [board, { left, top, width }] = [boundsOf(frame.current), boundsOf(token)];
      setGhost({ tokenId, box: { left: left - board.left, top: top - board.top, width } });
    },
    release(finger) {
      const slotId = follow(finger);
      drag.current = null;
      translation.setValue({ x: 0, y: 0 });
      setGhost(undefined);
      setHoveredSlotId(undefined);
      return slotId;
    },
  };
}

function boundsOf(view: View | null): Bounds {
  return view?.getBoundingClientRect() ?? { left: 0, top: 0, bottom: 0, width: 0 };
}
