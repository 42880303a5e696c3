import { startTransition, useEffect, useState } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { RoleBanner } from "@/components/calls/role-banner";
import { WriteUpQueue } from "@/components/notes/write-up-queue";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useKeypadMatches } from "@/hooks/use-keypad-matches";
import { useHomeRegion } from "@/hooks/use-region";
import { describePhone } from "@/lib/contacts/phones";
import type { KeypadMatch } from "@/lib/contacts/t9";
import { contactEngine } from "@/runtime/contacts";
import { dialFromKeypad } from "@/runtime/dialer";
import { keypadEntry } from "@/runtime/keypad-entry";
import { showFailure } from "@/runtime/toast";

/** Long enough for the digit to be on screen before any matching starts. */
const LAG_MS = 50;
/** Another key narrows the list faster than scrolling would. */
const SHOWN_MATCHES = 8;
const SAVEABLE = /^\+?\d{7,}/;

function useLaggingDigits(): string {
  const [digits, setDigits] = useState(() => keypadEntry.getState().digits);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function follow() {
      clearTimeout(timer);
      timer = setTimeout(() => startTransition(() => setDigits(keypadEntry.getState().digits)), LAG_MS);
    }
    follow();
    const stop = keypadEntry.subscribe(follow);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
  return digits;
}

function MatchRow({ name, number, label, photoUri }: Pick<KeypadMatch, "name" | "number" | "label" | "photoUri">) {
  const phone = describePhone({ number, label }, useHomeRegion());
  return (
    <Pressable
      role="button"
      accessibilityHint="Calls this number"
      onPress={() => dialFromKeypad(number).catch(showFailure)}
      className="min-h-14 flex-row items-center gap-3 border-b border-line px-5 active:opacity-60"
    >
      <Avatar name={name} photoUri={photoUri} size={38} />
      <View className="flex-1">
        <Text variant="name" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {phone}
        </Text>
      </View>
      <Icon name="call" tone="success" size={20} />
    </Pressable>
  );
}

/** Above the keypad: the contacts that the digits spell, or with none typed, whatever needs attention. */
export function Suggestions() {
  const digits = useLaggingDigits();
  const matches = useKeypadMatches(digits).slice(0, SHOWN_MATCHES);
  const save = useAction(contactEngine.offerToSave);
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      {matches.map(({ contactId, name, number, label, photoUri }) => (
        <MatchRow key={contactId} name={name} number={number} label={label} photoUri={photoUri} />
      ))}
      {matches.length === 0 && SAVEABLE.test(digits) && (
        <Button
          label="Add to contacts"
          icon="person-add"
          look="plain"
          className="mt-1"
          onPress={() => save.run(digits)}
        />
      )}
      {digits === "" && (
        <>
          <RoleBanner className="mx-4 mt-2" />
          <WriteUpQueue />
        </>
      )}
    </ScrollView>
  );
}
