import { useState } from 'react';

export type DragGuard = ReturnType<typeof createDragGuard>;

function createDragGuard() {
  let isDragging = false;
  return {
    begin() {
      isDragging = true;
    },
    end() {
      setTimeout(() => (isDragging = false));
    },
    unlessDragged(press: () => void) {
      if (!isDragging) {
        press();
      }
    },
  };
}

/** A browser ends a mouse drag with a click on whatever was dragged. That is not a press. */
export const useDragGuard = () => useState(createDragGuard)[0];
