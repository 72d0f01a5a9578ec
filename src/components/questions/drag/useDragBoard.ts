import { useEffect, useEffectEvent, useRef, useState } from 'react';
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

interface Band {
  top: number;
  bottom: number;
}

/** Positions are in the window, as they were when the drag began. */
interface Drag {
  origin: Finger;
  finger: Finger;
  scrollAtStart: number;
  slots: Map<string, Band>;
  viewport?: Band;
}

export interface DragBoard {
  draggedTokenId: string | undefined;
  hoveredSlotId: string | undefined;
  translation: Animated.ValueXY;
  registerSlot(slotId: string, view: View | null): void;
  lift(tokenId: string, origin: Finger): void;
  move(finger: Finger): void;
  /** Returns the slot under the finger. */
  release(finger: Finger): string | undefined;
}

export function useDragBoard(scroller: Scroller): DragBoard {
  const [draggedTokenId, setDraggedTokenId] = useState<string>();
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
    if (drag.current?.viewport) {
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
    const timer = draggedTokenId ? setInterval(() => scrollAtEdge(), FRAME_MS) : undefined;
    return () => clearInterval(timer);
  }, [draggedTokenId]);

  return {
    draggedTokenId,
    hoveredSlotId,
    translation,
    move: follow,
    registerSlot(slotId, view) {
      slotViews.set(slotId, view);
    },
    lift(tokenId, origin) {
      const begun: Drag = {
        origin,
        finger: origin,
        scrollAtStart: scroller.offset(),
        slots: new Map(),
      };
      drag.current = begun;
      measure(scroller.viewport.current, band => (begun.viewport = band));
      slotViews.forEach((view, slotId) => measure(view, band => begun.slots.set(slotId, band)));
      setDraggedTokenId(tokenId);
    },
    release(finger) {
      const slotId = follow(finger);
      drag.current = null;
      translation.setValue({ x: 0, y: 0 });
      setDraggedTokenId(undefined);
      setHoveredSlotId(undefined);
      return slotId;
    },
  };
}

function measure(view: View | null, receive: (band: Band) => void): void {
  view?.measureInWindow((_left, top, _width, height) => receive({ top, bottom: top + height }));
}
