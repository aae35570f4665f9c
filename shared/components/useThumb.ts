import { useRef } from 'react';

/** Tells a slider's drag from its other moves, such as a key's or a screen reader's, which no release follows. */
export function useThumb(onDrag: (value: number) => void, onChange: (value: number) => void) {
  const drag = useRef<{ reached?: number }>(null);
  return {
    grab() {
      drag.current = {};
    },
    move(value: number) {
      if (!drag.current) return onChange(value);
      drag.current.reached = value;
      onDrag(value);
    },
    release() {
      const reached = drag.current?.reached;
      drag.current = null;
      if (reached !== undefined) onChange(reached);
    },
  };
}
