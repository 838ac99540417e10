import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card, Group, Notice, Row, Screen, Text } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { PolicyNote } from '@/components/settings/PolicyNote';
import { Reminder } from '@/components/settings/Reminder';
import { MESSAGES } from '@/constants/messages';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useServerConfig } from '@/hooks/useServerConfig';
import { useAccount } from '@/hooks/useAccount';
import { useStorePurchase } from '@/hooks/useStorePurchase';
import { selectDraftsError, selectUnlocked } from '@/store/slices/account';
import { useCatalogueMetaQuery } from '@/store/slices/catalogue';
import { hapticsSwitched } from '@/store/slices/preferences';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { signOut, deleteAllData } = useAccount();
  const unlocked = useAppSelector(selectUnlocked);
  const haptics = useAppSelector((state) => state.preferences.haptics);
  const draftsError = useAppSelector(selectDraftsError);
  const catalogue = useCatalogueMetaQuery();
  const config = useServerConfig();
  const purchase = useStorePurchase();
  const leaving = useAction('We could not sign you out. Please try again.');
  const [deleting, setDeleting] = useState(false);

  return (
    <Screen title="Settings">
      <Group title="You">
        <Row
          icon="clipboard-text-outline"
          label="Change health answers"
          onPress={() => navigation.navigate('Answers')}
        />
        <Row
          icon="history"
          label="Pain history"
          onPress={() => navigation.navigate('History')}
        />
        <Row
          icon="vibrate"
          label="Vibrate on taps"
          on={haptics}
          onPress={() => dispatch(hapticsSwitched(!haptics))}
        />
      </Group>
      <Reminder />
      <Notice tint="danger">{draftsError}</Notice>
      <Group title="Your version">
        {unlocked ? (
          <Row
            icon="lock-open-variant-outline"
            label="Unlocked"
            value="Three places, new programmes and prevention"
          />
        ) : (
          <Row
            icon="lock-outline"
            label="Free version"
            value="One place and one programme. Tap to unlock."
            onPress={() => navigation.navigate('Unlock')}
          />
        )}
        <Row
          icon="restore"
          label="Restore purchases"
          value={purchase.busy ? 'Asking the store' : undefined}
          onPress={purchase.restore}
        />
        <Row
          icon="book-open-outline"
          label="Catalogue version"
          value={catalogue.data?.version ?? catalogue.error?.message}
        />
      </Group>
      <Notice tint="danger">{purchase.error}</Notice>
      <Notice tint="info">{purchase.outcome}</Notice>
      <Group title="Your data">
        <Row
          icon="tray-arrow-up"
          label="Save a backup"
          value="For a new phone, or in case you lose this one"
          onPress={() => navigation.navigate('SaveBackup')}
        />
        <Row
          icon="folder-open-outline"
          label="Open a backup"
          onPress={() => navigation.navigate('OpenBackup')}
        />
        <Row
          icon="shield-lock-outline"
          label="What leaves this device"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="logout"
          label="Sign out"
          value="Your data stays on this device"
          onPress={() => leaving.run(signOut)}
        />
        <Row
          icon="delete-outline"
          label="Delete all data"
          danger
          onPress={() => setDeleting(true)}
        />
      </Group>
      <Notice tint="danger">{leaving.error}</Notice>
      <PolicyNote
        address={config?.privacyUrl}
        onSummary={() => navigation.navigate('Privacy')}
      />
      <Card
        strip={{ tint: 'caution', icon: 'shield-alert-outline', label: 'Safety notice' }}
      >
        <Text>{MESSAGES.safetyNotice}</Text>
      </Card>
      {deleting && (
        <ConfirmDelete
          title="Delete all data?"
          message="Your answers, pain maps, programmes and PDFs will be removed from this device, and you will be signed out. This cannot be undone."
          label="Delete everything"
          onDelete={deleteAllData}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
