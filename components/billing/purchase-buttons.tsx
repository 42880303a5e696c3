import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { goBack } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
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
              <Button
                key={id}
                label={`Get ${title} · ${price}`}
                name={`Get ${title}`}
                busy={purchase.pending}
                onPress={() => purchase.run(id)}
              />
            ))
          }
        </Loaded>
      )}
      <Button label="Restore purchases" look="plain" busy={restore.pending} onPress={restore.run} />
    </View>
  );
}
