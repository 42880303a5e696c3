import { createContext, useContext, useEffect, useRef, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";

import type { OverlayProps } from "./overlay";

const Host = createContext<{ layer: HTMLElement | null; count: (change: number) => void } | null>(null);

/** The browser's Modal would cover the whole window, and not just the phone's frame. */
export function Overlay({ onDismiss, children }: OverlayProps) {
  const { layer, count } = useContext(Host) ?? {};
  const cover = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!cover.current?.contains(document.activeElement)) cover.current?.focus({ preventScroll: true });
    count?.(1);
    return () => count?.(-1);
  }, [count]);

  if (!layer) return null;
  return createPortal(
    <div
      ref={cover}
      tabIndex={-1}
      onKeyUp={(event) => event.key === "Escape" && onDismiss()}
      className="absolute inset-0 flex flex-col overflow-clip outline-none"
    >
      {children}
    </div>,
    layer,
  );
}

export function OverlayHost({ children }: { children: ReactNode }) {
  const [layer, setLayer] = useState<HTMLElement | null>(null);
  const [open, setOpen] = useState(0);
  const [count] = useState(() => (change: number) => setOpen((before) => before + change));
  return (
    <Host value={{ layer, count }}>
      <div inert={open > 0} aria-hidden={open > 0} className="relative isolate flex min-h-0 flex-1 flex-col">
        {children}
      </div>
      <div ref={setLayer} />
    </Host>
  );
}
