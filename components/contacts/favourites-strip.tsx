import { router } from "expo-router";
import { FlatList, Pressable, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { ListHeading } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import type { Contact } from "@/drizzle/schema";
import { useFavourites } from "@/hooks/use-contacts";
import { usePlaceCall } from "@/hooks/use-place-call";
import { useTone } from "@/hooks/use-theme";

function Favourite({ id, name, photoUri, phones: [phone] }: Pick<Contact, "id" | "name" | "photoUri" | "phones">) {
  const placeCall = usePlaceCall();
  const { onFill } = useTone("success");
  const [first, ...rest] = name.split(" ");
  const open = () => router.navigate(`/contacts/${id}`);
  return (
    <View className="w-[88px] items-center gap-1.5 px-1 py-2">
      <View>
        <Avatar name={name} photoUri={photoUri} size={56} />
        {phone && (
          <View className="absolute -bottom-1 -right-1 rounded-full border-2 border-page bg-success p-1">
            <Icon name="call" size={12} color={onFill} />
          </View>
        )}
      </View>
      {/* A line each, since a long first name would otherwise break in the middle. */}
      <View aria-hidden className="self-stretch">
        {[first, rest.join(" ")].map((words, line) => (
          <Text key={line} variant="hint" numberOfLines={1} className="text-center font-medium leading-[15px] text-ink">
            {words}
          </Text>
        ))}
      </View>
      <Pressable
        role="button"
        aria-label={phone ? `Call ${name}` : name}
        onPress={phone ? () => placeCall({ number: phone.number }) : open}
        onLongPress={open}
        className="absolute inset-0 rounded-2xl active:bg-page/40"
      />
    </View>
  );
}

/** One tap calls, and a long press opens the contact. */
export function FavouritesStrip() {
  const { data: favourites = [] } = useFavourites();
  if (favourites.length === 0) return null;
  return (
    <View>
      <ListHeading className="pt-1">Favourites</ListHeading>
      <FlatList
        horizontal
        data={favourites}
        renderItem={({ item }) => <Favourite {...item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-2"
      />
    </View>
  );
}
