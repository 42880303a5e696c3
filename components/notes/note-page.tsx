import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { cn } from "@/components/ui/cn";
import { goBack, Page } from "@/components/ui/screen";
import { useAction } from "@/hooks/use-action";
import { useCallEnding } from "@/hooks/use-call-ending";
import { useLeaving } from "@/hooks/use-leaving";
import type { OpenDraft } from "@/lib/notes/drafts";

interface NotePageProps {
  title: string;
  draft: OpenDraft | undefined;
  actions?: ReactNode;
  /** The footer's main button, when that is not Save. */
  mainAction?: ReactNode;
  onSave?: () => Promise<void>;
  children: ReactNode;
}

/** A page that edits a note, with Save in its footer. */
export function NotePage({ title, draft, actions, mainAction, onSave, children }: NotePageProps) {
  const mayLeave = useLeaving(draft);
  const save = useAction(async () => {
    if (!(await mayLeave())) return;
    goBack();
    await onSave?.();
  });
  // Words meant for the call that has just ended must not land on this note while its own screen is opening.
  const standsAside = useCallEnding();

  const footer = (
    <View className="flex-row gap-3">
      {mainAction}
      <Button label="Save" icon="check" look={mainAction ? "tinted" : "solid"} onPress={save.run} className="flex-1" />
    </View>
  );
  return (
    <View
      collapsable={false}
      className={cn("flex-1", standsAside ? "pointer-events-none opacity-0 web:invisible" : "opacity-100")}
    >
      <Page title={title} actions={actions} footer={footer}>
        {children}
      </Page>
    </View>
  );
}
