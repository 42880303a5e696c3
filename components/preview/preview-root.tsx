import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { cn } from "@/components/ui/cn";
import { Theme } from "@/components/ui/theme";
import { useSystemScheme } from "@/hooks/use-theme";

import { ControlPanel } from "./control-panel";
import { PhoneScreen } from "./phone-screen";
import { StatusStrip } from "./status-strip";

const FRAMED_FROM_WIDTH = 860;

/** A wide window frames the phone beside its panel. A narrow one is the phone, and the panel opens from a handle. */
export function PreviewRoot() {
  const scheme = useSystemScheme();
  const framed = useWindowDimensions().width >= FRAMED_FROM_WIDTH;
  const [panelOpen, setPanelOpen] = useState(false);

  return (
    <Theme scheme={scheme} className="min-w-0">
      <div
        className={cn(
          "flex min-h-0 flex-1 font-sans text-ink",
          framed && "items-center justify-center gap-12 bg-primary/5 px-6",
        )}
        style={{ colorScheme: scheme }}
      >
        <div
          className={cn(
            "flex min-w-0 flex-col overflow-clip bg-page",
            framed
              ? "box-content h-[min(876px,100vh-40px)] w-[390px] shrink-0 rounded-[40px] border-8 border-black shadow-2xl ring-1 ring-muted/40"
              : "flex-1",
          )}
        >
          {framed && <StatusStrip />}
          <PhoneScreen />
        </div>

        {framed && <ControlPanel className="max-h-full w-[440px] py-8 pr-2" />}
        {!framed && panelOpen && (
          <div
            className="absolute inset-0 flex flex-col bg-black/40"
            onClick={(event) => event.target === event.currentTarget && setPanelOpen(false)}
          >
            <ControlPanel
              className="max-h-[80%] rounded-b-[20px] bg-page p-5 pt-8"
              onPhoneNeeded={() => setPanelOpen(false)}
            />
          </div>
        )}
        {!framed && (
          <button
            type="button"
            aria-expanded={panelOpen}
            onClick={() => setPanelOpen(!panelOpen)}
            className="absolute left-[84px] top-0 flex h-6 items-start"
          >
            <span className="rounded-b-lg bg-line px-2.5 text-[10px] font-semibold leading-4">Simulator</span>
          </button>
        )}
      </div>
    </Theme>
  );
}
