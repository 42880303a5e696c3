import { useLocalSearchParams } from "expo-router";

import { PersonPage } from "@/components/contacts/person-page";

/** Also serves /contacts/number?number=…, for someone who is not saved. */
export default function ContactRoute() {
  const { id, number, task } = useLocalSearchParams<{ id: string; number?: string; task?: string }>();
  // Decoding a link twice turns a number's plus into a space.
  return <PersonPage contactId={id} number={number?.replace(/^ /, "+")} taskId={task} />;
}
