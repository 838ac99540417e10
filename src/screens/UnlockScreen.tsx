import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';

import { Button, Group, Loading, Notice, Prompt, Row, Screen } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { useStorePurchase } from '@/hooks/useStorePurchase';
import { selectUnlocked } from '@/store/slices/account';
import { useProductsQuery } from '@/store/slices/unlock';

const REASONS = {
  region: 'Mark up to three places',
  programme: 'Start a new programme',
  prevention: 'Move on to prevention',
};

export function UnlockScreen({
  route,
}: StaticScreenProps<{ reason?: keyof typeof REASONS } | undefined>) {
  const navigation = useNavigation();
  const unlocked = useAppSelector(selectUnlocked);
  const products = useProductsQuery();
  const { buy, restore, busy, error, outcome } = useStorePurchase();
  const product = products.data?.[0];
  const reason = route.params?.reason;

  useEffect(() => void (unlocked && navigation.goBack()), [unlocked, navigation]);

  return (
    <Screen
      look="guided"
      title="Unlock"
      footer={
        <>
          <Notice
            tint="danger"
            action={{ label: 'Try again', onPress: products.refetch }}
          >
            {products.isError && products.error.message}
          </Notice>
          <Notice tint="danger">{error}</Notice>
          <Notice tint="info">{outcome}</Notice>
          {product && (
            <Button
              label={`Unlock for ${product.price}`}
              busy={busy}
              onPress={() => buy(product.id)}
            />
          )}
          <Button variant="link" label="Restore purchases" onPress={restore} />
        </>
      }
    >
      <Prompt
        centred
        question={reason ? REASONS[reason] : 'Get the whole app'}
        hint="You pay once. Marking a pain, safety advice and the PDF are always free."
      />
      <Group>
        <Row
          icon="map-marker-multiple-outline"
          label="Three places at once"
          value="See how your pains may be linked"
        />
        <Row icon="refresh" label="New programmes" value="Whenever your pain changes" />
        <Row
          icon="shield-check"
          label="Prevention"
          value="Find the muscle chains to train"
        />
      </Group>
      {products.isFetching && <Loading label="Asking the store" />}
      <Notice tint="info">
        {products.data &&
          (product
            ? product.testNotice
            : 'The unlock is not on sale here. You can buy it in the phone app.')}
      </Notice>
    </Screen>
  );
}
