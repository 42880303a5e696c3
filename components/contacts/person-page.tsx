import { DueReminderCard } from "@/components/reminders/due-reminder-card";
import { IconButton } from "@/components/ui/button";
import { goBack, Page } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useAction } from "@/hooks/use-action";
import { usePerson } from "@/hooks/use-contacts";
import type { Person, PersonAddress, ShownContact } from "@/lib/contacts/person";
import { contactEngine } from "@/runtime/contacts";

import { PersonHeader } from "./person-header";
import { PersonHistory } from "./person-history";

function FavouriteStar({ contact: { id, isFavourite } }: { contact: ShownContact }) {
  const choose = useAction(contactEngine.setFavourite);
  return (
    <IconButton
      icon={isFavourite ? "star" : "star-border"}
      tone={isFavourite ? "primary" : "slate"}
      label={isFavourite ? "Remove from favourites" : "Add to favourites"}
      onPress={() => choose.run(id, !isFavourite)}
    />
  );
}

function PersonDetails({ person, taskId }: { person: Person; taskId?: string }) {
  const reminder = taskId ? <DueReminderCard taskId={taskId} /> : undefined;
  const header = <PersonHeader {...person} reminder={reminder} />;
  return <PersonHistory party={person.party} numberKeys={person.numberKeys} header={header} />;
}

/** The page of a contact, or of a bare number. */
export function PersonPage(address: PersonAddress) {
  const query = usePerson(address);
  const contact = query.data?.contact;
  return (
    <Page title="Contact" actions={contact && <FavouriteStar contact={contact} />}>
      <Loaded query={query}>
        {(person) =>
          person ? (
            <PersonDetails person={person} taskId={address.taskId} />
          ) : (
            <EmptyState
              icon="person-off"
              title="Contact not found"
              message="They are no longer among the contacts here. Your notes and tasks about them are kept."
              action={{ label: "Go back", onPress: goBack }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
