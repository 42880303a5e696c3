import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { goBack } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useProducts, usePurchases } from "@/hooks/use-premium";

export function PurchaseButtons({ owned }: { owned: boolean }) {
  const products = useProducts();
  const { purchase, restore } = usePurchases();
  return (
    <View className="gap-1">
      {owned ? (
        <Button label="Done" onPress={goBack} />
      ) : (
        <Loaded query={products}>
          {(offered) =>
            offered.map(({ id, title, price }) => (
              <View key={id} className="gap-2">
                <Text variant="detail" className="text-center">{`${title} · ${price}`}</Text>
                <Button label={`Get ${title}`} busy={purchase.pending} onPress={() => purchase.run(id)} />
              </View>
            ))
          }
        </Loaded>
      )}
      <Button label="Restore purchases" look="plain" busy={restore.pending} onPress={restore.run} />
    </View>
  );
}
