import { router } from "expo-router";

import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { Note } from "@/drizzle/schema";
import { useDateWords } from "@/hooks/use-time";
import { noteLine, notePath } from "@/lib/notes/types";

export function NoteRow({ note }: { note: Note }) {
  const { moment } = useDateWords();
  return (
    <ListRow
      title={noteLine(note)}
      titleClassName="font-medium"
      detail={moment(note.createdAt)}
      leading={<IconTile name="notes" tone="violet" size={44} round />}
      onPress={() => router.push(notePath(note))}
    />
  );
}
